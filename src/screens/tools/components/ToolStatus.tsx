import {View} from 'react-native';
import {Icon, type IconComponent} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {ColorName} from '../../../themes/colors';

interface ToolStatusProps {
  icon: IconComponent;
  color: ColorName;
  label: string;
}

export function ToolStatus({icon, color, label}: ToolStatusProps) {
  return (
    <View className="flex-row gap-1.5">
      <Icon icon={icon} color={color} size={18} alignWith="label" />
      <Text variant="label" color={color} className="flex-1">
        {label}
      </Text>
    </View>
  );
}
