import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';
import {useTheme} from '../themes/useTheme';
import {Card} from './Card';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';

interface SettingsRowProps {
  icon: IconComponent;
  label: string;
  value?: string;
  /** A line of its own below the label. */
  description?: string;
  isDestructive?: boolean;
  onPress(): void;
}

export function SettingsRow({
  icon,
  label,
  value,
  description,
  isDestructive = false,
  onPress,
}: SettingsRowProps) {
  const {isLargestText} = useTheme();
  return (
    <Card
      padding="none"
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-3 py-2 pr-3 ${isLargestText ? 'pl-3.5' : 'pl-2'}`}>
      {!isLargestText && (
        <View
          className={`h-10 w-10 items-center justify-center rounded-thumbnail ${isDestructive ? 'bg-danger-soft' : 'bg-primary-soft'}`}>
          <Icon
            icon={icon}
            color={isDestructive ? 'danger' : 'primary'}
            size={22}
          />
        </View>
      )}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 pl-0.5">
        <Text
          variant="bodyStrong"
          color={isDestructive ? 'danger' : 'textPrimary'}
          className="max-w-full">
          {label}
        </Text>
        {value && (
          <Text variant="label" color="textSecondary" className="max-w-full">
            {value}
          </Text>
        )}
        {description && (
          <Text variant="label" color="textSecondary" className="w-full">
            {description}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} color="textSecondary" />
    </Card>
  );
}
