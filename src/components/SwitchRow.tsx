import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';

interface SwitchRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  value: boolean;
  onValueChange(value: boolean): void;
}

export function SwitchRow({
  label,
  description,
  leading,
  value,
  onValueChange,
}: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      className="min-h-12 flex-row items-center gap-3 active:opacity-70">
      {leading}
      <View className="flex-1">
        <Text variant="bodyStrong">{label}</Text>
        {description && (
          <Text variant="label" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      <View
        className={`h-[34px] w-[58px] justify-center rounded-full px-[3px] ${value ? 'items-end bg-primary' : 'items-start bg-border-strong'}`}>
        <View className="h-7 w-7 items-center justify-center rounded-full bg-surface">
          {value && (
            <Icon icon={Check} color="primary" size={17} strokeWidth={2.6} />
          )}
        </View>
      </View>
    </Pressable>
  );
}
