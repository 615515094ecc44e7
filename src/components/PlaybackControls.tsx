import {View} from 'react-native';
import {hasPlaybackFailed, type MediaPlayback} from '../hooks/useMediaPlayback';
import {useTheme} from '../themes/useTheme';
import {SeekBar} from './SeekBar';
import {TransportControls} from './TransportControls';

/** The seek bar and the transport buttons. Renders nothing for media that cannot play. */
export function PlaybackControls({playback}: {playback: MediaPlayback}) {
  const {isExtraLargeText} = useTheme();
  if (hasPlaybackFailed(playback)) {
    return null;
  }
  // At extra-large text the buttons come first, so that Pause needs no scrolling.
  return (
    <View className={isExtraLargeText ? 'flex-col-reverse pt-2' : 'gap-2.5'}>
      <SeekBar
        timeline={playback.timeline}
        durationSec={playback.durationSec}
        onSeek={playback.seekTo}
      />
      <TransportControls
        isCompact={isExtraLargeText}
        isPaused={playback.isPaused}
        onTogglePaused={playback.togglePaused}
        onSeekBy={playback.seekBy}
      />
    </View>
  );
}
