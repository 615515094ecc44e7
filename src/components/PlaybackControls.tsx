import type {MediaPlayback} from '../hooks/useMediaPlayback';
import {SeekBar} from './SeekBar';
import {TransportControls} from './TransportControls';

/** The seek bar above the transport buttons. The parent sets the space between them. */
export function PlaybackControls({playback}: {playback: MediaPlayback}) {
  return (
    <>
      <SeekBar
        timeline={playback.timeline}
        durationSec={playback.durationSec}
        onSeek={playback.seekTo}
      />
      <TransportControls
        isPaused={playback.isPaused}
        onTogglePaused={playback.togglePaused}
        onSeekBy={playback.seekBy}
      />
    </>
  );
}
