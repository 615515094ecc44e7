import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ScreenTitle} from './ScreenTitle';
import {Text} from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

/** The title of a tab root. It scrolls with the content. */
export function ScreenHeader({title, subtitle, action}: ScreenHeaderProps) {
  return (
    <View className="min-h-16 flex-row flex-wrap items-center justify-between gap-2">
      <View className="max-w-full pl-1">
        <ScreenTitle variant="title">{title}</ScreenTitle>
        {subtitle && <Text variant="label">{subtitle}</Text>}
      </View>
      {action}
    </View>
  );
}
