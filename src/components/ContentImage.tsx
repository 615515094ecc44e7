import {
  Image,
  type ImageSourcePropType,
  type ImageStyle,
  View,
} from 'react-native';
import {resolveApiUrl} from '../api/urls';
import type {ContentItem} from '../api/content';
import {disciplineArtwork, spaceArtwork} from '../assets/artwork';

type ImageFields = Pick<ContentItem, 'posterUrl' | 'disciplineId' | 'spaceId'>;

interface ContentImageProps {
  item: ImageFields;
  /** Sets the size and the corner radius. */
  className: string;
}

const fillStyle: ImageStyle = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};

function getArtwork({disciplineId, spaceId}: ImageFields): ImageSourcePropType {
  return disciplineId
    ? disciplineArtwork[disciplineId]
    : spaceArtwork[spaceId ?? 'wellbeing'];
}

/** An item's poster, drawn over bundled artwork that shows while it loads and offline. */
export function ContentImage({item, className}: ContentImageProps) {
  return (
    <View
      aria-hidden
      className={`overflow-hidden bg-surface-muted ${className}`}>
      <Image source={getArtwork(item)} resizeMode="cover" style={fillStyle} />
      {item.posterUrl && (
        <Image
          source={{uri: resolveApiUrl(item.posterUrl)}}
          resizeMode="cover"
          style={fillStyle}
        />
      )}
    </View>
  );
}
