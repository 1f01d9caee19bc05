import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

const DISPLAY_MS = 3500;
const DISPLAY_WITH_ACTION_MS = 6000;

// The Toast.show() parameters of the toast that is showing, or null.
let activeToast = null;
// The library clears its own timer in an effect, so an expiring toast could hide its replacement.
let hideTimer;

function clearActiveToast() {
  clearTimeout(hideTimer);
  activeToast = null;
}

export function hideToast() {
  clearActiveToast();
  Toast.hide();
}

/** `action` is an optional `{ label, onPress }`. */
export function showToast(message, { tone = 'good', action } = {}) {
  const visibilityTime = action || tone === 'danger' ? DISPLAY_WITH_ACTION_MS : DISPLAY_MS;
  clearActiveToast();
  hideTimer = setTimeout(hideToast, visibilityTime);
  activeToast = {
    type: 'message',
    text1: message,
    autoHide: false,
    props: { tone, action },
    onHide: clearActiveToast,
  };
  Toast.show(activeToast);
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

/** Shows the active toast, for the rest of its time, in a ToastHost that has replaced another. */
export function restoreToast() {
  if (activeToast) Toast.show(activeToast);
}

export const showErrorToast = (error) => showToast(error.message, { tone: 'danger' });
