import {View} from 'react-native';
import {Card} from './Card';
import {Skeleton} from './Skeleton';

interface SkeletonRowsProps {
  label?: string;
  rowCount?: number;
  leading?: 'thumbnail' | 'avatar';
}

export function SkeletonRows({
  label,
  rowCount = 4,
  leading = 'thumbnail',
}: SkeletonRowsProps) {
  return (
    <Skeleton label={label}>
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index} padding="compact" className="flex-row gap-3">
          <View
            className={`bg-border ${leading === 'avatar' ? 'h-11 w-11 rounded-full' : 'h-20 w-28 rounded-thumbnail'}`}
          />
          <View className="flex-1 justify-center gap-2.5">
            <View className="h-4 w-11/12 rounded-full bg-border" />
            <View className="h-3.5 w-7/12 rounded-full bg-border" />
            <View className="h-5 w-4/12 rounded-full bg-border" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
