import type {PropsWithChildren} from 'react';
import {Pressable, View} from 'react-native';
import {type ColorName, shadows} from '../themes/colors';
import {useTheme} from '../themes/useTheme';

const paddingClassNames = {none: '', compact: 'p-3', normal: 'p-4'};

interface CardProps {
  padding?: keyof typeof paddingClassNames;
  outlineColor?: ColorName;
  /** Makes the whole card one button. It must then contain no other control. */
  onPress?(): void;
  accessibilityLabel?: string;
  className?: string;
}

export function Card({
  padding = 'normal',
  outlineColor,
  onPress,
  accessibilityLabel,
  className = '',
  children,
}: PropsWithChildren<CardProps>) {
  const {colors, isDark} = useTheme();
  const cardClassName = `rounded-card bg-surface ${paddingClassNames[padding]} ${className}`;
  const style = [
    isDark
      ? {borderWidth: 1, borderColor: colors.border}
      : {boxShadow: shadows.card},
    outlineColor && {borderWidth: 2, borderColor: colors[outlineColor]},
  ];
  return onPress ? (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`active:bg-surface-muted ${cardClassName}`}
      style={style}>
      {children}
    </Pressable>
  ) : (
    <View className={cardClassName} style={style}>
      {children}
    </View>
  );
}
