import { useRef, useState } from 'react';
import { getAssignmentKey } from '../../rules/attendance';
import { evaluateBadgeScan } from '../../rules/badgeScan';
import { badgeKeysQuery } from '../../services/api/captains';
import { playWarningHaptic } from '../../services/device/haptics';
import { countRows } from '../../utils/teams';
import { showErrorToast, showToast } from '../../utils/toast';
import { useNow } from '../common/useNow';
import { useServerQuery } from '../data/useServerQuery';
import { useSession } from '../data/useSession';
import { useAttendanceMarks } from './useAttendanceMarks';
import { useLedEvent } from './useLedEvent';
import { useTeamRows } from './useTeamRows';

// The camera reports a code on every frame. It is a new scan once it has been absent for this long.
const RESCAN_DELAY_MS = 3000;

export function useBadgeScan(eventId) {
  const { timeSync } = useSession();
  const { query, rows } = useTeamRows(eventId);
  const keysQuery = useServerQuery(badgeKeysQuery, { eventId });
  const { markRows, undoMarks } = useAttendanceMarks();
  // { outcome, row, marks } for the latest scan.
  const [scan, setScan] = useState(null);
  const lastFrameRef = useRef(null);

  async function markArrived(row, scanned) {
    const marks = await markRows([row], { action: 'arrived', scanned });
    if (marks.length > 0) setScan({ outcome: scanned ? 'valid' : 'marked', row, marks });
  }

  /** A code is checked again when the keys change, because its key may have just been fetched. */
  function isRepeatedFrame(text) {
    const previous = lastFrameRef.current;
    const frame = { text, keys: keysQuery.data, timeMs: Date.now() };
    lastFrameRef.current = frame;
    return (
      previous?.text === text &&
      previous.keys === frame.keys &&
      frame.timeMs - previous.timeMs < RESCAN_DELAY_MS
    );
  }

  function handleScan(text) {
    if (isRepeatedFrame(text)) return;
    const badgeKeys = keysQuery.data?.items ?? [];
    const { outcome, row } = evaluateBadgeScan(text, {
      rows,
      badgeKeys,
      now: timeSync.getCorrectedTime(),
    });
    if (outcome === 'valid') {
      markArrived(row, true).catch(showErrorToast);
      return;
    }
    // The code rotated while the badge that was just accepted was still in view.
    if (outcome === 'already_arrived' && scan?.marks && scan.row.userId === row.userId) return;

    setScan({ outcome, row });
    if (outcome !== 'already_arrived') playWarningHaptic();
    if (outcome === 'unknown_key' || outcome === 'not_on_team') {
      query.refetch().then(() => keysQuery.refetch());
    }
  }

  async function undoScan() {
    setScan(null);
    await undoMarks(scan.marks);
    showToast(`Mark undone for ${scan.row.name}`, { tone: 'info' });
  }

  const currentRow =
    scan?.row && rows.find((row) => getAssignmentKey(row) === getAssignmentKey(scan.row));
  const canOverride = ['unknown_key', 'outside_window'].includes(scan?.outcome);

  return {
    query,
    eventName: useLedEvent(eventId).event?.name,
    counts: countRows(rows, useNow()),
    outcome: scan?.outcome,
    row: currentRow,
    canMarkArrived: canOverride && Boolean(currentRow) && currentRow.status !== 'arrived',
    canUndo: Boolean(scan?.marks),
    handleScan,
    // Only a verified signature is recorded as scanned.
    confirmArrival: () =>
      markArrived(currentRow, scan.outcome === 'outside_window').catch(showErrorToast),
    undoScan: () => undoScan().catch(showErrorToast),
  };
}
