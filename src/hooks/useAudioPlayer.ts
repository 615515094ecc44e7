import {createContext, useContext} from 'react';
import type {ContentItem} from '../api/content';
import type {MediaPlayback} from './useMediaPlayback';

export interface AudioTrack {
  item: ContentItem;
  playback: MediaPlayback;
}

export interface AudioPlayer {
  /** Null while the mini player is closed. */
  track: AudioTrack | null;
  /** Replaces the track. It has no effect if `item` is already loaded. */
  start(item: ContentItem): void;
  close(): void;
}

export const AudioPlayerContext = createContext<AudioPlayer | null>(null);

export function useAudioPlayer(): AudioPlayer {
  const audioPlayer = useContext(AudioPlayerContext);
  if (!audioPlayer) {
    throw new Error('useAudioPlayer must be called below AudioProvider');
  }
  return audioPlayer;
}
