import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DisciplineId} from '../../../api/content';
import {disciplineArtwork} from '../../../assets/artwork';
import {ArtworkTile} from '../../../components/ArtworkTile';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';

interface DisciplineTileProps {
  disciplineId: DisciplineId;
  /** Undefined until the catalogue has loaded. */
  videoCount?: number;
  onPress(): void;
}

export function DisciplineTile({
  disciplineId,
  videoCount,
  onPress,
}: DisciplineTileProps) {
  const {t} = useTranslation(['library', 'common']);
  const {isLargeText} = useTheme();
  return (
    <ArtworkTile artwork={disciplineArtwork[disciplineId]} onPress={onPress}>
      <View className={isLargeText ? '' : 'px-3 py-2.5'}>
        <Text variant="bodyStrong">
          {t(`common:disciplines.${disciplineId}`)}
        </Text>
        {videoCount !== undefined && (
          <Text variant="label" color="textSecondary">
            {t('videoCount', {count: videoCount})}
          </Text>
        )}
      </View>
    </ArtworkTile>
  );
}
