import { useEffect } from 'react';
import { requestPositionPermission } from '../../services/device/position';

/** Prompts when a form opens, because a prompt on submit would outlast the wait for a position. */
export function usePositionPermission() {
  useEffect(() => {
    // A record is saved without a position if this fails.
    requestPositionPermission().catch(() => {});
  }, []);
}
