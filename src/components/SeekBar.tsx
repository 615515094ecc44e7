import Slider from '@react-native-community/slider';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePlaybackPosition} from '../hooks/usePlaybackPosition';
import {useTheme} from '../themes/useTheme';
import {formatPlaybackTime} from '../utils/format';
import type {PlaybackTimeline} from '../utils/PlaybackTimeline';
import {Text} from './Text';

const THUMB_SIZE = 28;

interface SeekBarProps {
  timeline: PlaybackTimeline;
  durationSec: number;
  onSeek(positionSec: number): void;
}

export function SeekBar({timeline, durationSec, onSeek}: SeekBarProps) {
  const {t} = useTranslation('player');
  const {colors} = useTheme();
  const positionSec = usePlaybackPosition(timeline);
  const [drag, setDrag] = useState<{fromSec: number; toSec: number} | null>(
    null,
  );
  const shownSec = drag?.toSec ?? positionSec;
  const maximumSec = Math.max(durationSec, 1);
  const playedShare = Math.min(shownSec / maximumSec, 1);
  return (
    <View>
      {/* The native track's height is fixed, so a thicker one is drawn behind it. */}
      <View
        aria-hidden
        className="absolute inset-x-0 top-5 h-2 flex-row overflow-hidden rounded-full bg-border">
        <View
          className="bg-primary"
          style={{flexBasis: THUMB_SIZE / 2, flexGrow: playedShare}}
        />
        <View style={{flexBasis: THUMB_SIZE / 2, flexGrow: 1 - playedShare}} />
      </View>
      <Slider
        // The native slider ignores aria-label.
        accessibilityLabel={t('timeline.label')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={positionSec}
        aria-valuetext={t('timeline.value', {
          position: formatPlaybackTime(positionSec),
          duration: formatPlaybackTime(durationSec),
        })}
        // A changing value would pull the thumb from under the finger.
        value={drag?.fromSec ?? positionSec}
        maximumValue={maximumSec}
        tapToSeek
        thumbSize={THUMB_SIZE}
        thumbTintColor={colors.textPrimary}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        onSlidingStart={() =>
          setDrag({fromSec: positionSec, toSec: positionSec})
        }
        onValueChange={toSec =>
          setDrag(currentDrag => currentDrag && {...currentDrag, toSec})
        }
        onSlidingComplete={toSec => {
          onSeek(toSec);
          setDrag(null);
        }}
        style={{height: 48}}
      />
      <View className="-mt-1 flex-row justify-between gap-2">
        <Text variant="bodyStrong" maxScale={1.4}>
          {formatPlaybackTime(shownSec)}
        </Text>
        <Text
          variant="bodyStrong"
          weight="regular"
          color="textSecondary"
          maxScale={1.4}>
          {t('timeline.remaining', {
            time: formatPlaybackTime(durationSec - shownSec),
          })}
        </Text>
      </View>
    </View>
  );
}
