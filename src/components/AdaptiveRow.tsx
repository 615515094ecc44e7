import {Children, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useTheme} from '../themes/useTheme';

/** Places buttons or fields side by side at equal widths, and stacks them at large text. */
export function AdaptiveRow({children}: PropsWithChildren) {
  const {isLargeText} = useTheme();
  return (
    <View className={`gap-2.5 ${isLargeText ? '' : 'flex-row'}`}>
      {Children.map(
        children,
        child =>
          child && <View className={isLargeText ? '' : 'flex-1'}>{child}</View>,
      )}
    </View>
  );
}
