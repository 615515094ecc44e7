import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PastSession} from '../../api/progress';
import {useTheme} from '../../themes/useTheme';
import {formatDay, formatDuration, joinDetails} from '../../utils/format';
import {MIN_MODERATE_PAIN} from '../../utils/pain';
import {Badge} from '../Badge';
import {ContentImage} from '../ContentImage';
import {Text} from '../Text';

export function PastSessionRow({session}: {session: PastSession}) {
  const {t} = useTranslation('progress', {keyPrefix: 'history'});
  const {isExtraLargeText} = useTheme();
  const {disciplineId, effort, pain} = session;
  return (
    <View accessible className="flex-row gap-3">
      {!isExtraLargeText && (
        <ContentImage
          item={{disciplineId, spaceId: null, posterUrl: null}}
          className="h-16 w-16 rounded-thumbnail"
        />
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong">{session.title}</Text>
        <Text variant="label" color="textSecondary">
          {joinDetails(
            formatDay(session.completedAt),
            formatDuration(session.activeSeconds),
          )}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          {session.stoppedEarly && <Badge label={t('stoppedEarly')} />}
          {effort !== null && <Badge label={t('effort', {effort})} />}
          {pain !== null && (
            <Badge
              tone={pain >= MIN_MODERATE_PAIN ? 'warning' : 'neutral'}
              label={pain === 0 ? t('noPain') : t('pain', {pain})}
            />
          )}
        </View>
      </View>
    </View>
  );
}
