import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { preparePosition } from '../../services/device/position';
import { usePlatformServices } from '../common/usePlatformServices';

/** `lockState` is locked, prompting, unlocked, failed or not_enrolled. */
export function useBadgeLock() {
  const { deviceLock } = usePlatformServices();
  const [lockState, setLockState] = useState('prompting');

  const unlockBadge = useCallback(async () => {
    setLockState('prompting');
    // Requested first: Android's permission dialog backgrounds the app, which would relock it.
    await preparePosition().catch(() => false);
    setLockState(await deviceLock.requestUnlock().catch(() => 'failed'));
  }, [deviceLock]);

  useFocusEffect(
    useCallback(() => {
      const lockBadge = () => setLockState((state) => (state === 'unlocked' ? 'locked' : state));
      // "inactive" is ignored because iOS reports it during the Face ID prompt.
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') lockBadge();
      });
      unlockBadge();
      return () => {
        subscription.remove();
        lockBadge();
      };
    }, [unlockBadge]),
  );

  return { lockState, unlockBadge };
}
