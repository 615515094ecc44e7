import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Vibration, View} from 'react-native';
import {Ring} from '../../../components/Ring';
import {ScreenTitle} from '../../../components/ScreenTitle';
import {Text} from '../../../components/Text';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useCountdown} from './useCountdown';

/** Time to put the phone down and get into position. */
const LEAD_IN_SEC = 5;
const DIAMETER = 280;
const STROKE_WIDTH = 18;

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
  const remainingSec = useCountdown(LEAD_IN_SEC + durationSec, () => {
    Vibration.vibrate();
    onFinish();
  });
  const isRunning = remainingSec <= durationSec;
  const title = isRunning ? instruction : t('getReady');
  useAnnouncement(isRunning ? instruction : null);
  useEffect(() => {
    if (isRunning) {
      Vibration.vibrate();
    }
  }, [isRunning]);

  return (
    <View className="grow items-center justify-center gap-6">
      <ScreenTitle variant="display" className="text-center">
        {title}
      </ScreenTitle>
      <Ring
        progress={isRunning ? remainingSec / durationSec : 0}
        diameter={DIAMETER}
        strokeWidth={STROKE_WIDTH}>
        <Text
          role="timer"
          weight="semibold"
          color={isRunning ? 'primary' : 'textSecondary'}
          style={{fontSize: 128, lineHeight: 152}}>
          {isRunning ? remainingSec : remainingSec - durationSec}
        </Text>
      </Ring>
    </View>
  );
}
