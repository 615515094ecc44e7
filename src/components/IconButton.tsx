import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {type ColorName, shadows} from '../themes/colors';
import {useTheme} from '../themes/useTheme';
import {CountBadge} from './CountBadge';
import {Icon, type IconComponent} from './Icon';

const variants = {
  raised: {
    className: 'bg-surface active:bg-surface-muted',
    color: 'textPrimary',
  },
  soft: {className: 'bg-primary-soft active:bg-border', color: 'primary'},
  filled: {
    className: 'bg-primary active:bg-primary-pressed',
    color: 'onPrimary',
  },
} satisfies Record<string, {className: string; color: ColorName}>;

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress(): void;
  variant?: keyof typeof variants;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  count?: number;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'raised',
  isIconFilled,
  isDisabled = false,
  count = 0,
}: IconButtonProps) {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const raisedStyle = isDark
    ? {borderWidth: 1, borderColor: colors.border}
    : {boxShadow: shadows.raised};
  const {className, color} = variants[variant];
  return (
    <Pressable
      role="button"
      aria-label={
        count
          ? t('labelWithCount', {label: accessibilityLabel, count})
          : accessibilityLabel
      }
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full ${className} ${isDisabled ? 'opacity-40' : ''}`}
      style={variant === 'raised' && raisedStyle}>
      <Icon
        icon={icon}
        color={color}
        size={isIconFilled ? 20 : 24}
        isFilled={isIconFilled}
      />
      <CountBadge count={count} className="absolute -right-1 -top-1" />
    </Pressable>
  );
}
