import {memo, useEffect, useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Video from 'react-native-video';
import type {ContentItem} from '../../../api/content';
import {resolveApiUrl} from '../../../api/urls';
import type {AudioTrack} from '../../../hooks/useAudioPlayer';
import {useMediaPlayback} from '../../../hooks/useMediaPlayback';

/** Android reports a stop just before it reports buffering, so a stop counts only if it lasts. */
const STOP_DEBOUNCE_MS = 700;

interface BackgroundAudioProps {
  item: ContentItem;
  onTrackChange(track: AudioTrack | null): void;
}

/** The invisible native player. Each render reports a new track, so it must stay memoised. */
export const BackgroundAudio = memo(function BackgroundAudioView({
  item,
  onTrackChange,
}: BackgroundAudioProps) {
  const {t} = useTranslation();
  const playback = useMediaPlayback(item.id, {
    onEnd: () => playback.markWatched(),
  });
  const {status, setIsPaused, videoProps} = playback;
  const [isStopped, setIsStopped] = useState(false);

  useLayoutEffect(() => {
    onTrackChange({item, playback});
    return () => onTrackChange(null);
  }, [item, onTrackChange, playback]);

  // The lock screen, a headset or a phone call can stop the native player.
  useEffect(() => {
    if (isStopped && status === 'ready') {
      const timer = setTimeout(() => setIsPaused(true), STOP_DEBOUNCE_MS);
      return () => clearTimeout(timer);
    }
  }, [isStopped, setIsPaused, status]);

  if (!videoProps) {
    return null;
  }
  const metadata = {
    title: item.title,
    artist: t('appName'),
    imageUri: item.posterUrl ? resolveApiUrl(item.posterUrl) : undefined,
  };
  return (
    <View aria-hidden className="absolute h-0 w-0 overflow-hidden">
      <Video
        {...videoProps}
        testID="audio"
        source={{...videoProps.source, metadata}}
        playInBackground
        playWhenInactive
        showNotificationControls
        preventsDisplaySleepDuringVideoPlayback={false}
        onPlaybackStateChanged={({isPlaying}) => {
          setIsStopped(!isPlaying);
          if (isPlaying) {
            setIsPaused(false);
          }
        }}
      />
    </View>
  );
});
