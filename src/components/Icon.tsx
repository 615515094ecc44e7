import type House from 'lucide-react-native/icons/house';
import {View} from 'react-native';
import type {ColorName} from '../themes/colors';
import {useTheme} from '../themes/useTheme';

export type IconComponent = typeof House;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** A decorative Lucide icon; the text or control around it carries the label. */
export function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = 24,
  strokeWidth = 2,
  isFilled = false,
}: IconProps) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        size={size}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
