import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Video from 'react-native-video';
import {ContentImage} from '../../../components/ContentImage';
import type {MediaPlayback} from '../../../hooks/useMediaPlayback';
import {useTheme} from '../../../themes/useTheme';

interface VideoFrameProps {
  playback: MediaPlayback;
  speed: number;
  /** Stops the video without changing whether the member has paused it. */
  isSuspended: boolean;
  isFullScreen: boolean;
}

export function VideoFrame({
  playback: {content, status, videoProps},
  speed,
  isSuspended,
  isFullScreen,
}: VideoFrameProps) {
  const {t} = useTranslation('player');
  const {colors} = useTheme();
  const hasPicture = status === 'ready' || status === 'buffering';
  return (
    <View
      className={
        isFullScreen ? 'absolute inset-0' : 'max-h-[40%] w-full self-center'
      }
      style={!isFullScreen && {aspectRatio: 16 / 9}}>
      {videoProps && (
        <Video
          {...videoProps}
          paused={videoProps.paused || isSuspended}
          rate={speed}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {!hasPicture && (
        <View className="absolute inset-0 bg-surface-muted">
          {content && (
            <ContentImage item={content} className="flex-1 opacity-40" />
          )}
        </View>
      )}
      {(status === 'loading' || status === 'buffering') && (
        <View className="absolute inset-0 items-center justify-center">
          <View className="rounded-full bg-background p-4">
            <ActivityIndicator
              accessible
              accessibilityLabel={t('status.loading')}
              size="large"
              color={colors.primary}
            />
          </View>
        </View>
      )}
    </View>
  );
}
