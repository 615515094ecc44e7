import {View} from 'react-native';
import {Bar} from 'react-native-progress';
import type {ColorName} from '../themes/colors';
import {useTheme} from '../themes/useTheme';

interface LinearProgressProps {
  /** From 0 to 1. */
  progress: number;
  height?: number;
  color?: ColorName;
  trackColor?: ColorName;
  className?: string;
}

/** Decorative: a figure beside it gives the value. */
export function LinearProgress({
  progress,
  height = 8,
  color = 'primary',
  trackColor = 'border',
  className,
}: LinearProgressProps) {
  const {colors} = useTheme();
  return (
    <View aria-hidden className={className}>
      <Bar
        progress={progress}
        animated={false}
        width={null}
        height={height}
        borderRadius={height / 2}
        borderWidth={0}
        color={colors[color]}
        unfilledColor={colors[trackColor]}
      />
    </View>
  );
}
