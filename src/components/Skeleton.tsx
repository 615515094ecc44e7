import {type PropsWithChildren, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Animated, View} from 'react-native';
import {Text} from './Text';

const PULSE_DURATION_MS = 1200;

/** Labels and pulses placeholder shapes, which are views with the `bg-border` class. */
export function Skeleton({
  label,
  children,
}: PropsWithChildren<{label?: string}>) {
  const {t} = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS / 2,
        useNativeDriver: true,
        isInteraction: false,
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.6), fadeTo(1)]));
    let isMounted = true;
    AccessibilityInfo.isReduceMotionEnabled().then(
      isReduced => isMounted && !isReduced && pulse.start(),
    );
    return () => {
      isMounted = false;
      pulse.stop();
    };
  }, [opacity]);

  return (
    <View aria-busy className="gap-2.5">
      <Text variant="label" weight="medium" className="px-1">
        {label ?? t('loading')}
      </Text>
      <Animated.View aria-hidden style={{opacity, gap: 10}}>
        {children}
      </Animated.View>
    </View>
  );
}
