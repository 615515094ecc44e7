import type House from 'lucide-react-native/icons/house';
import {View} from 'react-native';
import type {ColorName} from '../themes/colors';
import {getTextStyle, type TextVariant} from '../themes/typography';
import {useTheme} from '../themes/useTheme';

export type IconComponent = typeof House;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
  /** Centres the icon on the first line of the text of this variant beside it. */
  alignWith?: TextVariant;
}

/** A decorative Lucide icon; the text or control around it carries the label. */
export function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = 24,
  strokeWidth = 2,
  isFilled = false,
  alignWith,
}: IconProps) {
  const {colors, textScale} = useTheme();
  const alignmentStyle = alignWith && {
    height: getTextStyle(alignWith, textScale).lineHeight,
    justifyContent: 'center' as const,
  };
  return (
    <View aria-hidden style={alignmentStyle}>
      <Glyph
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        size={size}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
