import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SUCCESS_DURATION_MS = 2500;
export const ERROR_DURATION_MS = 5000;

const errorListeners = new Set();

function showToast(type, message, visibilityTime) {
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export const showSuccessToast = (message) => showToast('success', message, SUCCESS_DURATION_MS);

export function showErrorToast(message) {
  showToast('error', message, ERROR_DURATION_MS);
  errorListeners.forEach((listener) => listener({ message }));
}

/** Calls `listener` with `{ message }` for each error toast, and returns the function that unsubscribes. */
export function subscribeToErrorToasts(listener) {
  errorListeners.add(listener);
  return () => errorListeners.delete(listener);
}
