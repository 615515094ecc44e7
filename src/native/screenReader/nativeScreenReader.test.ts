import {AccessibilityInfo} from 'react-native';
import {nativeScreenReader} from './nativeScreenReader';

test('moveFocus sends a focus event to the element', () => {
  const element = {};

  nativeScreenReader.moveFocus(element);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
    element,
    'focus',
  );
});
