import {AccessibilityInfo} from 'react-native';
import type {ScreenReader} from './ScreenReader';

export const nativeScreenReader: ScreenReader = {
  moveFocus(element) {
    AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
  },
};
