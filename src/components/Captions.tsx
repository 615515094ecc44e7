import {useMemo, useSyncExternalStore} from 'react';
import {View} from 'react-native';
import {Text} from './Text';
import {useTheme} from '../themes/useTheme';
import type {PlaybackTimeline} from '../utils/PlaybackTimeline';
import {getCaptionText, parseCaptions} from '../utils/captions';

const MAX_SCALE = 1.4;
/** Room for three lines, so that the controls below stay still from one cue to the next. */
const BAND_HEIGHT = 96;

interface CaptionsProps {
  webVtt: string;
  timeline: PlaybackTimeline;
  isOverlay: boolean;
}

export function Captions({webVtt, timeline, isOverlay}: CaptionsProps) {
  const {textScale} = useTheme();
  const cues = useMemo(() => parseCaptions(webVtt), [webVtt]);
  const text = useSyncExternalStore(timeline.subscribe, () =>
    getCaptionText(cues, timeline.positionSec),
  );
  if (isOverlay && !text) {
    return null;
  }
  return (
    <View
      className={`justify-center bg-surface px-4 py-1 ${isOverlay ? 'self-center rounded-thumbnail' : ''}`}
      style={
        !isOverlay && {minHeight: BAND_HEIGHT * Math.min(textScale, MAX_SCALE)}
      }>
      <Text
        variant="subheading"
        weight="medium"
        maxScale={isOverlay ? 1.2 : MAX_SCALE}
        className="text-center">
        {text}
      </Text>
    </View>
  );
}
