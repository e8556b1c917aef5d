import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 5000;

function showToast(type, message, visibilityTime) {
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export const showSuccessToast = (message) => showToast('success', message, SUCCESS_DURATION_MS);

export const showErrorToast = (message) => showToast('error', message, ERROR_DURATION_MS);
