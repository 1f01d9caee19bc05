import Toast from 'react-native-toast-message';

const DISPLAY_MS = 3500;
const DISPLAY_WITH_ACTION_MS = 6000;

// The library clears its own timer in an effect, so an expiring toast could hide its replacement.
let hideTimer;

/** `action` is an optional `{ label, onPress }`. */
export function showToast(message, { tone = 'good', action } = {}) {
  const visibilityTime = action || tone === 'danger' ? DISPLAY_WITH_ACTION_MS : DISPLAY_MS;
  clearTimeout(hideTimer);
  hideTimer = setTimeout(() => Toast.hide(), visibilityTime);
  Toast.show({ type: 'message', text1: message, autoHide: false, props: { tone, action } });
}

export const showErrorToast = (error) => showToast(error.message, { tone: 'danger' });
