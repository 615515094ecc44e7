import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../themes/useTheme';

interface RingProps {
  /** From 0 to 1, drawn clockwise from the top. */
  progress: number;
  diameter: number;
  strokeWidth: number;
}

/** A decorative progress ring around `children`, which give the value. */
export function Ring({
  progress,
  diameter,
  strokeWidth,
  children,
}: PropsWithChildren<RingProps>) {
  const {colors} = useTheme();
  const radius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {cx: diameter / 2, cy: diameter / 2, r: radius, strokeWidth};
  return (
    <View
      className="items-center justify-center"
      style={{width: diameter, height: diameter}}>
      <View
        aria-hidden
        className="absolute"
        style={{transform: [{rotate: '-90deg'}]}}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} fill={colors.surface} stroke={colors.border} />
          {progress > 0 && (
            <Circle
              {...circle}
              fill="none"
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[circumference * progress, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
