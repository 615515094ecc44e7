import {View} from 'react-native';
import {Divider} from '../../../components/Divider';
import {Text} from '../../../components/Text';

export function FormHeading({title}: {title: string}) {
  return (
    <View className="gap-4 pt-3">
      <Divider />
      <Text variant="heading">{title}</Text>
    </View>
  );
}
