import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Vibration, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Text} from '../../../components/Text';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useTheme} from '../../../themes/useTheme';
import {useCountdown} from './useCountdown';

/** Time to put the phone down and get into position. */
const LEAD_IN_SEC = 5;
const DIAMETER = 280;
const STROKE_WIDTH = 18;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface CheckTimerProps {
  durationSec: number;
  /** What to do while the timer runs. */
  instruction: string;
  onFinish(): void;
}

/** Counts in, then counts down. The phone vibrates when the timed part starts and ends. */
export function CheckTimer({
  durationSec,
  instruction,
  onFinish,
}: CheckTimerProps) {
  const {t} = useTranslation('progress', {keyPrefix: 'check.timer'});
  const {colors} = useTheme();
  const remainingSec = useCountdown(LEAD_IN_SEC + durationSec, () => {
    Vibration.vibrate();
    onFinish();
  });
  const isRunning = remainingSec <= durationSec;
  const title = isRunning ? instruction : t('getReady');
  useAnnouncement(title);
  useEffect(() => {
    if (isRunning) {
      Vibration.vibrate();
    }
  }, [isRunning]);

  const circle = {
    cx: DIAMETER / 2,
    cy: DIAMETER / 2,
    r: RADIUS,
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View className="grow items-center justify-center gap-6">
      <Text variant="display" className="text-center">
        {title}
      </Text>
      <View
        role="timer"
        className="items-center justify-center"
        style={{width: DIAMETER, height: DIAMETER}}>
        <View aria-hidden className="absolute -rotate-90">
          <Svg width={DIAMETER} height={DIAMETER}>
            <Circle {...circle} fill={colors.surface} stroke={colors.border} />
            {isRunning && (
              <Circle
                {...circle}
                fill="none"
                stroke={colors.primary}
                strokeLinecap="round"
                strokeDasharray={CIRCUMFERENCE}
                strokeDashoffset={
                  CIRCUMFERENCE * (1 - remainingSec / durationSec)
                }
              />
            )}
          </Svg>
        </View>
        <Text
          weight="semibold"
          color={isRunning ? 'primary' : 'textSecondary'}
          style={{fontSize: 128, lineHeight: 152}}>
          {isRunning ? remainingSec : remainingSec - durationSec}
        </Text>
      </View>
    </View>
  );
}
