import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';

interface InstructionListProps {
  title: string;
  instructions: readonly string[];
}

export function InstructionList({title, instructions}: InstructionListProps) {
  return (
    <Card className="gap-3">
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      {instructions.map((instruction, index) => (
        <View key={instruction} accessible className="flex-row gap-3">
          <View className="h-8 w-8 items-center justify-center rounded-full bg-primary-soft">
            <Text
              variant="label"
              weight="semibold"
              color="primary"
              maxScale={1.2}>
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1 pt-0.5">{instruction}</Text>
        </View>
      ))}
    </Card>
  );
}
