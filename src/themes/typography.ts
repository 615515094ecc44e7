import type {TextStyle} from 'react-native';

export const TEXT_SCALE_FACTORS = {normal: 1, large: 1.2, xl: 1.4};
export const MAX_TEXT_SCALE = 2;

const fontFamilies = {
  regular: 'Rubik-Regular',
  medium: 'Rubik-Medium',
  semibold: 'Rubik-SemiBold',
};

export type FontWeight = keyof typeof fontFamilies;

interface TypeStyle {
  size: number;
  lineHeight: number;
  weight: FontWeight;
  /** Large styles stop growing earlier, so that a long word still fits a 360 dp screen. */
  maxScale?: number;
}

const typeStyles = {
  display: {size: 32, lineHeight: 38, weight: 'semibold', maxScale: 1.4},
  title: {size: 28, lineHeight: 34, weight: 'semibold', maxScale: 1.5},
  heading: {size: 22, lineHeight: 28, weight: 'semibold', maxScale: 1.7},
  subheading: {size: 20, lineHeight: 26, weight: 'semibold', maxScale: 1.8},
  body: {size: 18, lineHeight: 26, weight: 'regular'},
  bodyStrong: {size: 18, lineHeight: 24, weight: 'medium'},
  button: {size: 18, lineHeight: 24, weight: 'semibold'},
  label: {size: 16, lineHeight: 22, weight: 'regular'},
  caption: {size: 14, lineHeight: 18, weight: 'regular'},
  tab: {size: 12, lineHeight: 16, weight: 'medium', maxScale: 1.4},
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof typeStyles;

export function getTextStyle(
  variant: TextVariant,
  textScale: number,
  weight?: FontWeight,
): TextStyle {
  const typeStyle: TypeStyle = typeStyles[variant];
  const scale = Math.min(textScale, typeStyle.maxScale ?? MAX_TEXT_SCALE);
  return {
    fontFamily: fontFamilies[weight ?? typeStyle.weight],
    fontSize: typeStyle.size * scale,
    lineHeight: typeStyle.lineHeight * scale,
  };
}
