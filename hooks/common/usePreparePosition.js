import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { preparePosition } from '../../services/device/position';

/** Call it from each screen that submits an `attachesPosition` action, as submitting never prompts. */
export function usePreparePosition({ enabled = true } = {}) {
  useFocusEffect(
    useCallback(() => {
      // A record is saved without a position if this fails.
      if (enabled) preparePosition().catch(() => {});
    }, [enabled]),
  );
}
