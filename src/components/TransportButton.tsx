import {Pressable, View} from 'react-native';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';

interface TransportButtonProps {
  icon: IconComponent;
  label: string;
  accessibilityLabel?: string;
  isPrimary?: boolean;
  /** Smaller, for a landscape screen. */
  isCompact?: boolean;
  onPress(): void;
}

export function TransportButton({
  icon,
  label,
  accessibilityLabel,
  isPrimary = false,
  isCompact = false,
  onPress,
}: TransportButtonProps) {
  const rowHeight = isCompact ? 72 : 96;
  const diameter = isPrimary ? rowHeight : rowHeight * 0.75;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1 active:opacity-70">
      <View className="justify-center" style={{height: rowHeight}}>
        <View
          className={`items-center justify-center rounded-full ${isPrimary ? 'bg-primary' : 'bg-surface-muted'}`}
          style={{width: diameter, height: diameter}}>
          <Icon
            icon={icon}
            color={isPrimary ? 'onPrimary' : 'textPrimary'}
            size={diameter * 0.45}
            isFilled={isPrimary}
          />
        </View>
      </View>
      <Text
        variant="label"
        weight="medium"
        maxScale={isCompact ? 1.2 : 1.4}
        className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
