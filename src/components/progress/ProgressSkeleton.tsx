import {View} from 'react-native';
import {Card} from '../Card';
import {Skeleton} from '../Skeleton';

const CARD_COUNT = 2;
const BAR_HEIGHTS = [44, 68, 56, 92, 80, 52];

export function ProgressSkeleton() {
  return (
    <Skeleton>
      {Array.from({length: CARD_COUNT}, (_, cardIndex) => (
        <Card key={cardIndex} className="gap-3">
          <View className="h-5 w-8/12 rounded-full bg-border" />
          <View className="h-4 w-6/12 rounded-full bg-border" />
          <View className="flex-row items-end justify-around pt-3">
            {BAR_HEIGHTS.map(height => (
              <View
                key={height}
                className="w-[34px] rounded-checkbox bg-border"
                style={{height}}
              />
            ))}
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
