import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Skeleton} from '../../../components/Skeleton';

export function PlanCardSkeleton() {
  return (
    <Skeleton>
      <Card className="gap-4 py-6">
        <View className="h-28 w-28 self-center rounded-full bg-border" />
        <View className="h-6 w-8/12 rounded-full bg-border" />
        <View className="h-4 w-11/12 rounded-full bg-border" />
        <View className="h-4 w-9/12 rounded-full bg-border" />
        <View className="h-4 w-7/12 rounded-full bg-border" />
      </Card>
    </Skeleton>
  );
}
