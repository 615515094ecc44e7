import ImageOff from 'lucide-react-native/icons/image-off';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import {Icon} from '../Icon';
import {Text} from '../Text';

interface PhotoFrameProps {
  uri: string | undefined;
  aspectRatio?: number;
}

/** Reserves a photo's space while it loads. A photo that failed is tried again on reconnect. */
export function PhotoFrame({uri, aspectRatio = 4 / 3}: PhotoFrameProps) {
  const {t} = useTranslation('community');
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => setHasFailed(false), [uri, isOnline]);

  return (
    <View
      className="w-full items-center justify-center gap-2 overflow-hidden rounded-scale bg-surface-muted"
      style={{aspectRatio}}>
      {hasFailed && (
        <>
          <Icon icon={ImageOff} color="textSecondary" size={32} />
          <Text
            variant="label"
            color="textSecondary"
            maxScale={1.4}
            className="px-4 text-center">
            {t('photo.unavailable')}
          </Text>
        </>
      )}
      {uri && !hasFailed && (
        <Image
          aria-hidden
          source={{uri}}
          resizeMode="cover"
          onError={() => setHasFailed(true)}
          style={{width: '100%', height: '100%'}}
        />
      )}
    </View>
  );
}
