import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_MS = { success: 2_000, error: 4_500 };

function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  showToast('success', message);
}

export function showErrorToast(message: string): void {
  showToast('error', message);
}
