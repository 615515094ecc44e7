import {View} from 'react-native';
import {Skeleton} from '../Skeleton';

export function MessageSkeleton() {
  return (
    <Skeleton>
      <View className="h-16 w-8/12 self-end rounded-card rounded-br-md bg-border" />
      <View className="h-24 w-9/12 rounded-card rounded-bl-md bg-surface" />
      <View className="h-12 w-6/12 self-end rounded-card rounded-br-md bg-border" />
    </Skeleton>
  );
}
