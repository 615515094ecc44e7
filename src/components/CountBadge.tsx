import {View} from 'react-native';
import {Text} from './Text';

const MAX_COUNT = 99;

interface CountBadgeProps {
  count: number;
  className?: string;
}

/** Hidden from screen readers: the control that it marks includes the count in its label. */
export function CountBadge({count, className = ''}: CountBadgeProps) {
  if (count === 0) {
    return null;
  }
  return (
    <View
      aria-hidden
      className={`h-6 min-w-6 items-center justify-center rounded-full border-2 border-surface bg-danger px-1 ${className}`}>
      <Text variant="caption" weight="semibold" color="onDanger" maxScale={1}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}
