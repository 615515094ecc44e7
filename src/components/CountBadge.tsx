import {View} from 'react-native';
import {Text} from './Text';

const MAX_COUNT = 99;

interface CountBadgeProps {
  count: number;
  /** For a tab, whose icon the full size would hide. */
  isSmall?: boolean;
  className?: string;
}

/** Hidden from screen readers: the control that it marks includes the count in its label. */
export function CountBadge({
  count,
  isSmall = false,
  className = '',
}: CountBadgeProps) {
  if (count === 0) {
    return null;
  }
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full border-surface bg-danger px-1 ${isSmall ? 'h-5 min-w-5 border' : 'h-6 min-w-6 border-2'} ${className}`}>
      <Text
        variant={isSmall ? 'tab' : 'caption'}
        weight="semibold"
        color="onDanger"
        maxScale={1}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}
