import { shallowEqual, useSelector } from 'react-redux';
import { formatTimeRelativeTo } from '../../rules/time';
import { formatCount, joinParts } from '../../utils/text';
import { useNow } from '../common/useNow';

export const useIsOnline = () => useSelector((state) => state.sync.isOnline);

function describeSync(sync, now) {
  const { isOnline, lastSyncAt, actions, uploads } = sync;
  const isStorageFull = sync.isStorageFull || sync.hasUnstoredDraft;
  const items = [...actions, ...uploads].filter((item) => !item.isSilent);
  const refusedCount = items.filter((item) => item.state === 'refused').length;
  const waitingCount = items.length - refusedCount;
  // While online, the first attempt is not reported, so that the layout does not shift on each tap.
  const hasFailedAttempt = [...actions, ...uploads].some((item) => item.tries > 0);
  const isStalled = items.length > 0 && hasFailedAttempt;
  if (isOnline && !isStalled && !isStorageFull && uploads.length === 0) return null;

  const label = joinParts(
    !isOnline && 'Offline',
    !isOnline && lastSyncAt && `Last synced ${formatTimeRelativeTo(lastSyncAt, now)}`,
    waitingCount > 0 && `${waitingCount} waiting`,
    refusedCount > 0 && `${formatCount(refusedCount, 'item')} refused`,
    isStorageFull && 'Storage full',
  );
  if (refusedCount > 0 || isStorageFull) return { label, tone: 'danger', icon: 'alert-circle' };
  if (isOnline) return { label, tone: 'info', icon: 'cloud-upload-outline' };
  return { label, tone: 'caution', icon: 'cloud-offline-outline' };
}

/** `{ label, tone, icon }` for the sync banner, or null when there is nothing to report. */
export function useSyncStatus() {
  const now = useNow(60_000);
  return useSelector((state) => describeSync(state.sync, now), shallowEqual);
}
