import {useId} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../themes/useTheme';

const ANGLE = (157 * Math.PI) / 180;

/** Fills its parent with the theme's diagonal gradient, as CSS draws a 157° gradient. */
export function GradientBackground() {
  const {colors} = useTheme();
  const {width, height} = useWindowDimensions();
  const gradientId = useId();
  const halfLength =
    (Math.abs(width * Math.sin(ANGLE)) + Math.abs(height * Math.cos(ANGLE))) /
    2;
  const offsetX = halfLength * Math.sin(ANGLE);
  const offsetY = -halfLength * Math.cos(ANGLE);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={width / 2 - offsetX}
            y1={height / 2 - offsetY}
            x2={width / 2 + offsetX}
            y2={height / 2 + offsetY}>
            <Stop offset={0.04} stopColor={colors.gradient1} />
            <Stop offset={0.24} stopColor={colors.gradient2} />
            <Stop offset={0.62} stopColor={colors.gradient3} />
            <Stop offset={1} stopColor={colors.gradient4} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
