import {type ComponentRef, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, ScrollView, type ViewStyle} from 'react-native';
import type {PostPhoto} from '../../../api/community';
import {resolveApiUrl} from '../../../api/urls';

const centredContentStyle: ViewStyle = {
  flexGrow: 1,
  alignItems: 'center',
  justifyContent: 'center',
};

interface ZoomablePhotoProps {
  photo: PostPhoto;
  /** At 1 the whole photo fits. Above 1 it scrolls both ways, starting from its centre. */
  zoomFactor: number;
  onLoad(): void;
  onError(): void;
}

export function ZoomablePhoto({
  photo,
  zoomFactor,
  onLoad,
  onError,
}: ZoomablePhotoProps) {
  const {t} = useTranslation('community');
  const verticalRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const horizontalRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [viewport, setViewport] = useState({width: 0, height: 0});
  const scale =
    zoomFactor *
    Math.min(viewport.width / photo.width, viewport.height / photo.height);

  function scrollToCentre(width: number, height: number): void {
    const x = (width - viewport.width) / 2;
    const y = (height - viewport.height) / 2;
    horizontalRef.current?.scrollTo({x, animated: false});
    verticalRef.current?.scrollTo({y, animated: false});
  }

  return (
    <ScrollView
      ref={verticalRef}
      onLayout={event => setViewport(event.nativeEvent.layout)}
      contentContainerStyle={{flexGrow: 1}}>
      <ScrollView
        ref={horizontalRef}
        horizontal
        onContentSizeChange={scrollToCentre}
        contentContainerStyle={centredContentStyle}>
        <Image
          accessible
          role="img"
          aria-label={t('photo.title')}
          source={{uri: resolveApiUrl(photo.url)}}
          style={{width: photo.width * scale, height: photo.height * scale}}
          onLoad={onLoad}
          onError={onError}
        />
      </ScrollView>
    </ScrollView>
  );
}
