import {ActivityIndicator, Pressable} from 'react-native';
import type {ColorName} from '../themes/colors';
import {useTheme} from '../themes/useTheme';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';

const variants = {
  primary: {
    className: 'bg-primary active:bg-primary-pressed',
    color: 'onPrimary',
  },
  outline: {
    className: 'border-2 border-primary bg-surface active:bg-primary-soft',
    color: 'primary',
  },
  soft: {className: 'bg-primary-soft active:bg-border', color: 'primary'},
  text: {className: 'active:bg-primary-soft', color: 'primary'},
  muted: {className: 'bg-surface-muted active:bg-border', color: 'textPrimary'},
  quiet: {className: 'active:bg-surface-muted', color: 'textSecondary'},
  danger: {className: 'bg-danger active:opacity-80', color: 'onDanger'},
  dangerOutline: {
    className: 'border-2 border-danger bg-surface active:bg-danger-soft',
    color: 'danger',
  },
} satisfies Record<string, {className: string; color: ColorName}>;

const disabledVariant = {
  className: 'bg-border active:bg-border',
  color: 'textSecondary',
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof variants;
  isSmall?: boolean;
  icon?: IconComponent;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Read by screen readers where `label` alone is ambiguous. It starts with `label`. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isSmall = false,
  icon,
  isIconFilled,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps) {
  const {colors, isExtraLargeText} = useTheme();
  const {className: variantClassName, color} = isDisabled
    ? disabledVariant
    : variants[variant];
  const heightClassName =
    isSmall || variant === 'text' ? 'min-h-12' : 'min-h-14';
  // An outline icon gives its width to a label that could wrap. A filled one is the Play mark.
  const hasRoomForIcon = !isExtraLargeText || isSmall || isIconFilled;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`min-w-12 max-w-full flex-row items-center justify-center gap-2 rounded-hero py-2 ${heightClassName} ${isSmall ? 'px-4' : 'px-5'} ${variantClassName} ${className}`}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && hasRoomForIcon && !isBusy && (
        <Icon
          icon={icon}
          color={color}
          size={isSmall ? 20 : 22}
          isFilled={isIconFilled}
        />
      )}
      <Text
        variant={isSmall ? 'label' : 'button'}
        weight="semibold"
        color={color}
        className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
