import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {SpaceId} from '../../../api/content';
import {Card} from '../../../components/Card';
import {ContentImage} from '../../../components/ContentImage';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';

export function SpaceIntroduction({spaceId}: {spaceId: SpaceId}) {
  const {t} = useTranslation('spaces');
  const {isExtraLargeText} = useTheme();
  return (
    <Card padding="none" className="flex-row">
      {!isExtraLargeText && (
        <ContentImage
          item={{spaceId, disciplineId: null, posterUrl: null}}
          className="min-h-[124px] w-[132px] rounded-l-card"
        />
      )}
      <View className="flex-1 justify-center gap-1 px-4 py-3">
        <Text variant="subheading">{t(`introductions.${spaceId}.title`)}</Text>
        <Text variant="label" color="textSecondary">
          {t(`introductions.${spaceId}.description`)}
        </Text>
      </View>
    </Card>
  );
}
