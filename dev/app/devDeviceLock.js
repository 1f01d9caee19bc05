import { Platform } from 'react-native';
import { deviceLock } from '../../services/device/deviceLock';

const PROMPT = 'This computer has no device lock. Choose OK to simulate a successful face check.';

/** The real device lock, with a confirm dialog in desktop browsers that have none. */
export const devDeviceLock = {
  async requestUnlock() {
    const result = await deviceLock.requestUnlock();
    if (result !== 'not_enrolled' || Platform.OS !== 'web') return result;
    return window.confirm(PROMPT) ? 'unlocked' : 'failed';
  },
};
