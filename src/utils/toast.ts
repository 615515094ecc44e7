import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {getErrorMessage} from './errorMessages';

const VISIBILITY_TIME_MS = 6000;

export function showToast(
  message: string,
  type: 'success' | 'error' = 'success',
): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: VISIBILITY_TIME_MS,
    onPress: () => Toast.hide(),
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}
