import {Image} from 'react-native';
import {resolveApiUrl} from '../../../api/urls';

export function AssetThumbnail({url}: {url: string}) {
  return (
    <Image
      aria-hidden
      source={{uri: resolveApiUrl(url)}}
      resizeMode="cover"
      style={{width: 85, height: 48, borderRadius: 12}}
    />
  );
}
