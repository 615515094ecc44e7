import Check from 'lucide-react-native/icons/check';
import {Pressable, View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';

interface ChoiceButtonProps {
  label: string;
  /** A second line, such as a unit. */
  detail?: string;
  role?: 'checkbox' | 'radio';
  /** A pill shows a tick when it is selected. */
  isPill?: boolean;
  isSelected: boolean;
  onPress(): void;
  accessibilityLabel?: string;
  className?: string;
}

export function ChoiceButton({
  label,
  detail,
  role = 'radio',
  isPill = false,
  isSelected,
  onPress,
  accessibilityLabel,
  className = '',
}: ChoiceButtonProps) {
  const color = isSelected ? 'onPrimary' : 'textPrimary';
  const stateClassName = isSelected
    ? 'border-primary bg-primary active:bg-primary-pressed'
    : 'border-border-strong bg-surface active:bg-primary-soft';
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`min-h-12 min-w-12 items-center justify-center border-[1.5px] px-1.5 py-2 ${isPill ? 'rounded-hero' : 'rounded-scale'} ${stateClassName} ${className}`}>
      <View className="max-w-full flex-row items-center gap-1">
        {isPill && isSelected && (
          <Icon icon={Check} color={color} size={17} strokeWidth={2.6} />
        )}
        <Text
          variant={detail ? 'subheading' : 'bodyStrong'}
          color={color}
          className="shrink text-center">
          {label}
        </Text>
      </View>
      {detail && (
        <Text
          variant="label"
          weight="medium"
          color={color}
          className="text-center">
          {detail}
        </Text>
      )}
    </Pressable>
  );
}
