import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useBottomInset} from '../hooks/useBottomInset';
import {shadows} from '../themes/colors';

export function Footer({children}: PropsWithChildren) {
  const bottomInset = useBottomInset();
  return (
    <View
      className="gap-2 bg-surface px-4 pt-3"
      style={{
        paddingBottom: Math.max(bottomInset, 12),
        boxShadow: shadows.footer,
      }}>
      {children}
    </View>
  );
}
