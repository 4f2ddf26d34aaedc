import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { translateError } from './errors';

/** @param {'success' | 'error'} type */
export function showToast(message, type = 'success') {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(t, error) {
  showToast(translateError(t, error), 'error');
}
