import {View} from 'react-native';
import {useRelativeTime} from '../../hooks/useRelativeTime';
import {formatDay} from '../../utils/format';
import {Text} from '../Text';

export function DaySeparator({time}: {time: string}) {
  const day = useRelativeTime(time, formatDay);
  return (
    <View className="flex-row items-center gap-3 pb-3 pt-1">
      <View className="h-px flex-1 bg-border-strong opacity-40" />
      <Text variant="caption" weight="medium" role="heading">
        {day}
      </Text>
      <View className="h-px flex-1 bg-border-strong opacity-40" />
    </View>
  );
}
