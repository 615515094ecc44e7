import {useEffect, useEffectEvent, useState} from 'react';

const TICK_INTERVAL_MS = 200;

/** The whole seconds left since mounting. It follows the clock, so late ticks cause no drift. */
export function useCountdown(
  durationSec: number,
  onFinish: () => void,
): number {
  const [remainingSec, setRemainingSec] = useState(durationSec);
  const finish = useEffectEvent(onFinish);
  useEffect(() => {
    const endTime = Date.now() + durationSec * 1000;
    const timer = setInterval(() => {
      const remainingMs = endTime - Date.now();
      if (remainingMs > 0) {
        setRemainingSec(Math.ceil(remainingMs / 1000));
      } else {
        clearInterval(timer);
        finish();
      }
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [durationSec]);
  return remainingSec;
}
