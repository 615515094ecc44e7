import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {SpaceId} from '../../../api/content';
import {spaceArtwork} from '../../../assets/artwork';
import {ArtworkTile} from '../../../components/ArtworkTile';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';

interface SpaceTileProps {
  spaceId: SpaceId;
  onPress(): void;
}

export function SpaceTile({spaceId, onPress}: SpaceTileProps) {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();
  const name = t(`spaces.${spaceId}`);
  return (
    <ArtworkTile artwork={spaceArtwork[spaceId]} onPress={onPress}>
      {isLargeText ? (
        <Text variant="bodyStrong">{name}</Text>
      ) : (
        <View className="min-h-[52px] grow justify-center py-1">
          <Text
            variant="label"
            weight="medium"
            maxScale={1}
            className="text-center">
            {name}
          </Text>
        </View>
      )}
    </ArtworkTile>
  );
}
