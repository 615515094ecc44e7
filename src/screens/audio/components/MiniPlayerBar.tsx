import {LinearProgress} from '../../../components/LinearProgress';
import type {MediaPlayback} from '../../../hooks/useMediaPlayback';
import {usePlaybackPosition} from '../../../hooks/usePlaybackPosition';

export function MiniPlayerBar({playback}: {playback: MediaPlayback}) {
  const positionSec = usePlaybackPosition(playback.timeline);
  const {durationSec} = playback;
  return (
    <LinearProgress
      progress={durationSec && positionSec / durationSec}
      height={4}
      color="onInverse"
      trackColor="borderStrong"
      className="pl-1 pr-2.5"
    />
  );
}
