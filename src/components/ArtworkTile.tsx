import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {PropsWithChildren} from 'react';
import {Image, type ImageSourcePropType, View} from 'react-native';
import {useTheme} from '../themes/useTheme';
import {Card} from './Card';
import {Icon} from './Icon';

interface ArtworkTileProps {
  artwork: ImageSourcePropType;
  onPress(): void;
}

/** A cell of `TileGrid`: artwork above `children`, or beside them at large text. */
export function ArtworkTile({
  artwork,
  onPress,
  children,
}: PropsWithChildren<ArtworkTileProps>) {
  const {isLargeText, isLargestText} = useTheme();
  if (isLargeText) {
    return (
      <Card
        padding="compact"
        onPress={onPress}
        className="min-h-20 flex-row items-center gap-3">
        {!isLargestText && (
          <Image
            aria-hidden
            source={artwork}
            style={{width: 80, height: 72, borderRadius: 12}}
          />
        )}
        <View className="flex-1">{children}</View>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Card>
    );
  }
  return (
    <Card padding="none" onPress={onPress} className="grow">
      <View aria-hidden className="overflow-hidden rounded-t-card">
        <Image source={artwork} style={{width: '100%', height: 104}} />
      </View>
      {children}
    </Card>
  );
}
