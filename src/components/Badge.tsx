import {View} from 'react-native';
import type {ColorName} from '../themes/colors';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';

const tones = {
  neutral: {className: 'bg-surface-muted', color: 'textSecondary'},
  primary: {className: 'bg-primary-soft', color: 'primary'},
  filled: {className: 'bg-primary', color: 'onPrimary'},
  new: {className: 'bg-highlight', color: 'onHighlight'},
  success: {className: 'bg-success-soft', color: 'success'},
  warning: {className: 'bg-warning-soft', color: 'warning'},
  danger: {className: 'bg-danger-soft', color: 'danger'},
} satisfies Record<string, {className: string; color: ColorName}>;

export interface BadgeProps {
  label: string;
  tone?: keyof typeof tones;
  icon?: IconComponent;
}

export function Badge({label, tone = 'neutral', icon}: BadgeProps) {
  const {className, color} = tones[tone];
  return (
    <View
      className={`min-h-[26px] max-w-full flex-row items-center gap-1 self-start rounded-card px-2.5 py-0.5 ${className}`}>
      {icon && <Icon icon={icon} color={color} size={15} strokeWidth={2.4} />}
      <Text variant="caption" weight="medium" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
