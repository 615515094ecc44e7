import {Pressable, View} from 'react-native';
import {SelectionMark} from './SelectionMark';
import {Text} from './Text';

interface CheckboxRowProps {
  label: string;
  description?: string;
  role?: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress(): void;
  className?: string;
}

export function CheckboxRow({
  label,
  description,
  role = 'checkbox',
  isSelected,
  onPress,
  className = '',
}: CheckboxRowProps) {
  const stateClassName = isSelected
    ? 'border-[2.5px] border-primary bg-primary-soft px-3 py-2'
    : 'border-[1.5px] border-border-strong bg-surface px-[13px] py-[9px]';
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-[60px] flex-row items-center gap-3 rounded-field active:bg-surface-muted ${stateClassName} ${className}`}>
      <SelectionMark shape={role} isSelected={isSelected} />
      <View className="flex-1">
        <Text variant="bodyStrong">{label}</Text>
        {description && (
          <Text variant="label" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
