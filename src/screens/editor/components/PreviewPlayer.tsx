import {type ReactNode, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Video, {type VideoRef} from 'react-native-video';
import {Captions} from '../../../components/Captions';
import {SeekBar} from '../../../components/SeekBar';
import {TransportControls} from '../../../components/TransportControls';
import {PlaybackTimeline} from '../../../utils/PlaybackTimeline';

interface PreviewPlayerProps {
  uri: string;
  durationSec: number;
  isAudio: boolean;
  captions: string | null;
  /** Covers the frame until a video starts, and throughout for audio. */
  picture: ReactNode;
  onError(): void;
}

/** The member's controls and captions, without the saved progress and the session log. */
export function PreviewPlayer({
  uri,
  durationSec,
  isAudio,
  captions,
  picture,
  onError,
}: PreviewPlayerProps) {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({uri}), [uri]);
  const [timeline] = useState(() => new PlaybackTimeline());
  const [isPaused, setIsPaused] = useState(true);
  const [hasStarted, setHasStarted] = useState(false);

  function seekTo(positionSec: number): void {
    timeline.jumpTo(Math.min(Math.max(positionSec, 0), durationSec));
    videoRef.current?.seek(timeline.positionSec);
    setHasStarted(true);
  }

  return (
    <View className="gap-1">
      <View className="aspect-video overflow-hidden rounded-card bg-surface-muted">
        <Video
          ref={videoRef}
          source={source}
          paused={isPaused}
          resizeMode="contain"
          ignoreSilentSwitch="ignore"
          onProgress={({currentTime}) => timeline.jumpTo(currentTime)}
          onEnd={() => {
            setIsPaused(true);
            seekTo(0);
          }}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
        {(isAudio || !hasStarted) && picture}
      </View>
      {captions && (
        <Captions webVtt={captions} timeline={timeline} isOverlay={false} />
      )}
      <SeekBar timeline={timeline} durationSec={durationSec} onSeek={seekTo} />
      <TransportControls
        isCompact
        isPaused={isPaused}
        onTogglePaused={() => {
          setIsPaused(!isPaused);
          setHasStarted(true);
        }}
        onSeekBy={offsetSec => seekTo(timeline.positionSec + offsetSec)}
      />
    </View>
  );
}
