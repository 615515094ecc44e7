import type {ViewStyle} from 'react-native';
import {useBottomInset} from './useBottomInset';

/** The gutters of a screen's scroll view or list, which keep its end clear of the tab bar. */
export function useContentContainerStyle({
  gap = 12,
  hasFooter = false,
} = {}): ViewStyle {
  const bottomInset = useBottomInset();
  return {
    flexGrow: 1,
    gap,
    paddingHorizontal: 16,
    paddingTop: 4,
    paddingBottom: 24 + (hasFooter ? 0 : bottomInset),
  };
}
