import {View} from 'react-native';
import {Skeleton} from '../../../components/Skeleton';

const FIELD_COUNT = 4;

export function FormSkeleton() {
  return (
    <Skeleton>
      <View className="h-28 rounded-field bg-border" />
      {Array.from({length: FIELD_COUNT}, (_, index) => (
        <View key={index} className="gap-2.5 pt-2">
          <View className="h-4 w-4/12 rounded-full bg-border" />
          <View className="h-14 rounded-field bg-border" />
        </View>
      ))}
    </Skeleton>
  );
}
