import * as LocalAuthentication from 'expo-local-authentication';

export const deviceLock = {
  /** Resolves to "unlocked", "failed" or "not_enrolled". */
  async requestUnlock() {
    if (!(await LocalAuthentication.isEnrolledAsync())) return 'not_enrolled';
    const { success } = await LocalAuthentication.authenticateAsync({
      promptMessage: 'Unlock your badge',
      disableDeviceFallback: false,
    });
    return success ? 'unlocked' : 'failed';
  },
};
