import { startTransition, useMemo } from 'react';
import { ACTION_LABELS, getAssignmentKey } from '../../rules/attendance';
import { playSuccessHaptic } from '../../services/device/haptics';
import { showErrorToast, showToast } from '../../utils/toast';
import { useCurrentUser } from '../data/useCurrentUser';
import { useSubmitAction } from '../data/useSubmitAction';

function createAttendanceMarks(submitAction, ownUserId) {
  // A second tap can arrive before the first mark is stored and changes the row.
  const busyRowKeys = new Set();

  async function submitEntry(row, fields) {
    const { shiftId, userId, postId } = row;
    const summary = { title: `${ACTION_LABELS[fields.action]}: ${row.name}`, detail: row.postName };
    const payload = { shiftId, userId, postId, ...fields };
    // A captain's mark on their own row also updates My Shifts.
    const kind = userId === ownUserId ? 'recordAttendance' : 'markAttendance';
    const { id } = await submitAction(kind, payload, { summary });
    return id;
  }

  /** Each of `marks` is `{ row, entryId }`. */
  async function undoMarks(marks) {
    for (const { row, entryId } of marks) {
      await submitEntry(row, { action: 'undo', voidedEntryId: entryId });
    }
  }

  /**
   * Appends an entry with `fields` ({ action, reason, scanned }) to each of `rows`, and resolves to
   * the marks. With `toast` ({ message, tone }), it offers Undo.
   */
  async function markRows(rows, fields, toast) {
    const rowKeys = rows.map(getAssignmentKey);
    if (rowKeys.some((key) => busyRowKeys.has(key))) return [];
    const marks = [];
    for (const key of rowKeys) busyRowKeys.add(key);
    try {
      for (const row of rows) marks.push({ row, entryId: await submitEntry(row, fields) });
    } finally {
      for (const key of rowKeys) busyRowKeys.delete(key);
    }

    playSuccessHaptic();
    if (toast) {
      const action = { label: 'Undo', onPress: () => undoMarks(marks).catch(showErrorToast) };
      // As a transition, the toast does not delay the frame that shows the mark.
      startTransition(() => showToast(toast.message, { tone: toast.tone, action }));
    }
    return marks;
  }

  return { markRows, undoMarks };
}

/** Returns `{ markRows, undoMarks }`, which keep their identity between renders. */
export function useAttendanceMarks() {
  const submitAction = useSubmitAction();
  const userId = useCurrentUser().id;
  return useMemo(() => createAttendanceMarks(submitAction, userId), [submitAction, userId]);
}
