import {type PropsWithChildren, useCallback, useEffect, useState} from 'react';
import type {ContentItem} from '../../api/content';
import {AudioPlayerContext, type AudioTrack} from '../../hooks/useAudioPlayer';
import {navigationRef} from '../../navigation/navigators';
import {BackgroundAudio} from './components/BackgroundAudio';

/** Plays one audio item at a time. It wraps the navigator, so playback outlives every screen. */
export function AudioProvider({children}: PropsWithChildren) {
  const [item, setItem] = useState<ContentItem | null>(null);
  const [track, setTrack] = useState<AudioTrack | null>(null);
  const playback = track?.playback;

  const start = useCallback(
    (newItem: ContentItem) =>
      setItem(current => (current?.id === newItem.id ? current : newItem)),
    [],
  );

  const setIsPaused = playback?.setIsPaused;
  useEffect(
    () =>
      navigationRef.addListener('state', () => {
        if (navigationRef.getCurrentRoute()?.name === 'Player') {
          setIsPaused?.(true);
        }
      }),
    [setIsPaused],
  );

  const refusedContentId = playback?.status === 'locked' && track?.item.id;
  useEffect(() => {
    if (refusedContentId) {
      setItem(null);
      if (navigationRef.getCurrentRoute()?.name === 'AudioPlayer') {
        navigationRef.goBack();
      }
      navigationRef.navigate('Paywall', {contentId: refusedContentId});
    }
  }, [refusedContentId]);

  return (
    <AudioPlayerContext value={{track, start, close: () => setItem(null)}}>
      {children}
      {item && (
        <BackgroundAudio key={item.id} item={item} onTrackChange={setTrack} />
      )}
    </AudioPlayerContext>
  );
}
