import { useMemo, useState } from 'react';
import { LIMITS } from '../../rules/limits';
import { toShiftRequest } from '../../utils/rotaEdits';
import { listSaveRecipients } from '../../utils/rotaRecipients';
import { isOverlap } from '../../utils/rotaWarnings';
import { formatCount } from '../../utils/text';
import { useAsyncTask } from '../common/useAsyncTask';
import { useSubmitAction } from '../data/useSubmitAction';

/** Returns `saveRows(rows)`, which clears their staged edits only once the save is stored. */
export function useSaveRows({ rota, editor, query }) {
  const submitAction = useSubmitAction();
  const { id: eventId, name } = rota.event;

  return async function saveRows(rows) {
    const payload = { eventId, shifts: rows.map(toShiftRequest) };
    const summary = { title: `Rota: ${name}`, detail: formatCount(rows.length, 'change') };
    try {
      await submitAction('saveRota', payload, { summary, successMessage: 'Rota saved' });
    } catch (error) {
      // The error names one shift. Refetching marks every shift that has the same problem.
      if (error.isRefusal) await query.refetch();
      throw error;
    }
    editor.markSaved(rows.map((row) => row.id));
  };
}

function getBlockingReason(stagedRows) {
  if (stagedRows.some((row) => row.isStale)) return 'Choose which version to keep first.';
  const overlappingRow = stagedRows.find((row) => row.warnings.some(isOverlap));
  if (overlappingRow) return `${overlappingRow.name} would have two shifts at once. Change one.`;
  if (stagedRows.length <= LIMITS.shiftsPerSave) return null;
  return `One save can hold ${formatCount(LIMITS.shiftsPerSave, 'change')} at most. Undo some.`;
}

function buildReview(rota) {
  const stagedRows = rota.rows.filter((row) => row.isStaged);
  return {
    stagedRows,
    staleRows: stagedRows.filter((row) => row.isStale),
    warningRows: stagedRows.filter((row) => row.warnings.length > 0),
    recipients: listSaveRecipients(stagedRows, rota),
    blockingReason: getBlockingReason(stagedRows),
  };
}

/** `rotaState` is the result of useRota. */
export function useRotaSave(rotaState, onSaved) {
  const { rota, editor } = rotaState;
  const saveRows = useSaveRows(rotaState);
  const currentReview = useMemo(() => buildReview(rota), [rota]);
  // A save in flight is applied optimistically, which would empty the review.
  const [submittedReview, setSubmittedReview] = useState(null);
  const { isRunning, error, runTask } = useAsyncTask(async () => {
    setSubmittedReview(currentReview);
    await saveRows(currentReview.stagedRows);
    onSaved();
  });
  const clearSaveError = () => setSubmittedReview(null);

  return {
    ...(isRunning ? submittedReview : currentReview),
    isSaving: isRunning,
    errorMessage: submittedReview && error?.message,
    saveRota: runTask,
    keepOwnEdits(rows) {
      clearSaveError();
      editor.stageChanges(
        rows.map(({ id, cancelled, stored }) => ({ id, cancelled, version: stored.version })),
      );
    },
    discardOwnEdits(rows) {
      clearSaveError();
      editor.discardEdits(rows.map((row) => row.id));
    },
  };
}
