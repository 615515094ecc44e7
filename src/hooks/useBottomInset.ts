import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsKeyboardVisible} from './useIsKeyboardVisible';

/** The height that the floating tab bar or the home indicator covers at the bottom of a screen. */
export function useBottomInset(): number {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const {bottom} = useSafeAreaInsets();
  return useIsKeyboardVisible() ? 0 : (tabBarHeight ?? bottom);
}
