import type {PropsWithChildren} from 'react';
import {Pressable, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Badge, type BadgeProps} from '../../../components/Badge';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';

interface PersonRowProps {
  name: string;
  badge?: BadgeProps;
  onPress(): void;
}

export function PersonRow({
  name,
  badge,
  onPress,
  children,
}: PropsWithChildren<PersonRowProps>) {
  const {isExtraLargeText} = useTheme();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row gap-3 p-3 active:bg-surface-muted">
      {!isExtraLargeText && <Avatar name={name} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="bodyStrong" className="shrink">
            {name}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
        {children}
      </View>
    </Pressable>
  );
}
