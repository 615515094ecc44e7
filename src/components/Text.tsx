import type {ComponentRef, Ref} from 'react';
import {
  // eslint-disable-next-line no-restricted-imports
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type {ColorName} from '../themes/colors';
import {
  type FontWeight,
  getTextStyle,
  type TextVariant,
} from '../themes/typography';
import {useTheme} from '../themes/useTheme';

export type TextInstance = ComponentRef<typeof NativeText>;

export interface TextProps extends NativeTextProps {
  ref?: Ref<TextInstance>;
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  /** Stops the text growing at this scale, for a figure inside a shape of fixed size. */
  maxScale?: number;
}

const HEADING_VARIANTS: TextVariant[] = ['display', 'title', 'heading'];

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  maxScale = Infinity,
  style,
  ...props
}: TextProps) {
  const {colors, textScale} = useTheme();
  return (
    <NativeText
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      // textScale already includes the system font scale.
      allowFontScaling={false}
      style={[
        getTextStyle(variant, Math.min(textScale, maxScale), weight),
        {color: colors[color]},
        style,
      ]}
      {...props}
    />
  );
}
