import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

const HIDE_DELAY_MS = 6000;

/** Hides controls after a period without a touch, unless a screen reader is on. */
export function useAutoHide(isEnabled: boolean) {
  const [isHidden, setIsHidden] = useState(false);
  const [touchCount, setTouchCount] = useState(0);

  useEffect(() => {
    if (isEnabled) {
      const timer = setTimeout(
        async () =>
          setIsHidden(!(await AccessibilityInfo.isScreenReaderEnabled())),
        HIDE_DELAY_MS,
      );
      return () => {
        clearTimeout(timer);
        setIsHidden(false);
      };
    }
  }, [isEnabled, touchCount]);

  return {isHidden, restartTimer: () => setTouchCount(count => count + 1)};
}
