import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Text} from '../../../components/Text';

export function DetailSection({
  title,
  children,
}: PropsWithChildren<{title: string}>) {
  return (
    <View className="mx-1 gap-2 border-t border-border pt-3">
      <Text variant="subheading" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}
