import {View} from 'react-native';
import {Skeleton} from '../../../components/Skeleton';

export function ArticleSkeleton() {
  return (
    <Skeleton>
      {[0, 1].map(paragraphIndex => (
        <View key={paragraphIndex} className="gap-3 px-1 pb-3">
          <View className="h-4 rounded-full bg-border" />
          <View className="h-4 w-11/12 rounded-full bg-border" />
          <View className="h-4 w-7/12 rounded-full bg-border" />
        </View>
      ))}
    </Skeleton>
  );
}
