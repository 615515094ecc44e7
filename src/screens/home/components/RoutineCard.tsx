import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {ContentImage} from '../../../components/ContentImage';
import {PlaybackMark} from '../../../components/PlaybackMark';
import {Text} from '../../../components/Text';
import {useHasPremium} from '../../../hooks/billingQueries';
import {useCatalogueQuery} from '../../../hooks/contentQueries';
import {useProfileQuery} from '../../../hooks/profileQueries';
import {useLocalDate} from '../../../hooks/useLocalDate';
import {useOpenContent} from '../../../hooks/useOpenContent';
import {useTheme} from '../../../themes/useTheme';
import {formatContentLength} from '../../../utils/contentDetails';
import {selectRoutine} from '../../../utils/contentSelection';
import {joinDetails} from '../../../utils/format';

export function RoutineCard() {
  const {t} = useTranslation(['library', 'common']);
  const {isExtraLargeText, isLargestText} = useTheme();
  const {openContent} = useOpenContent();
  const {data: items} = useCatalogueQuery();
  const {data: profile} = useProfileQuery();
  const hasPremium = useHasPremium();
  const localDate = useLocalDate();

  const routine =
    items && profile && selectRoutine(items, profile, hasPremium, localDate);
  if (!routine) {
    return null;
  }
  const {kind, posture, spaceId} = routine;
  return (
    <Card
      padding="compact"
      onPress={() => openContent(routine)}
      className="flex-row items-center gap-3">
      {!isExtraLargeText && (
        <ContentImage
          item={{spaceId, disciplineId: null, posterUrl: null}}
          className="h-[72px] w-[84px] rounded-thumbnail"
        />
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="label" weight="medium" color="primary">
          {t('routine')}
        </Text>
        <Text variant="bodyStrong">{routine.title}</Text>
        <Text variant="label" color="textSecondary">
          {joinDetails(
            formatContentLength(routine),
            posture
              ? t(`common:postures.${posture}`)
              : t(`common:kinds.${kind}`),
          )}
        </Text>
      </View>
      {routine.durationSec !== null && !isLargestText && <PlaybackMark />}
    </Card>
  );
}
