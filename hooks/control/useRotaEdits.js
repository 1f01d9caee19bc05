import { useState } from 'react';
import { useSelector } from 'react-redux';
import { LIMITS } from '../../rules/limits';
import { addEdits, countStagedShifts } from '../../utils/rotaEdits';
import { formatCount } from '../../utils/text';
import { showErrorToast, showToast } from '../../utils/toast';
import { useDraft } from '../data/useDraft';
import { useSession } from '../data/useSession';

const NO_EDITS = {};
const MAX_UNDO_STEPS = 30;
const OVER_LIMIT_MESSAGE = `That would be over the limit of ${formatCount(LIMITS.shiftsPerSave, 'unsaved change')}. Save the rota first.`;

/** An event's staged edits (see utils/rotaEdits.js), which survive a restart. */
export function useRotaEdits(eventId, storedById) {
  const { outbox } = useSession();
  const [edits = NO_EDITS, setDraft] = useDraft(`rota.${eventId}`);
  const [undoStack, setUndoStack] = useState([]);
  // A save that was queued offline and later rejected. Its payload is the only copy of the edits.
  const refusedSave = useSelector(({ sync }) =>
    sync.actions.find(
      ({ kind, state, payload }) =>
        kind === 'saveRota' && state === 'refused' && payload.eventId === eventId,
    ),
  );

  const storeEdits = (newEdits) => setDraft(Object.keys(newEdits).length > 0 ? newEdits : null);

  function replaceEdits(newEdits) {
    setUndoStack([...undoStack, edits].slice(-MAX_UNDO_STEPS));
    storeEdits(newEdits);
  }

  function omitEdits(shiftIds) {
    const omittedIds = new Set(shiftIds);
    return Object.fromEntries(Object.entries(edits).filter(([id]) => !omittedIds.has(id)));
  }

  /**
   * Returns false, and stages nothing, if `changes` would grow the edits beyond one save. The limit
   * also keeps the draft below the 2 MB that AsyncStorage can read back on Android.
   */
  function stageChanges(changes) {
    const newEdits = addEdits(edits, storedById, changes);
    const newCount = countStagedShifts(storedById, newEdits);
    if (newCount > LIMITS.shiftsPerSave && newCount > countStagedShifts(storedById, edits)) {
      showToast(OVER_LIMIT_MESSAGE, { tone: 'danger' });
      return false;
    }
    replaceEdits(newEdits);
    return true;
  }

  return {
    edits,
    refusedSave,
    canUndo: undoStack.length > 0,
    stageChanges,
    discardEdits: (shiftIds) => replaceEdits(omitEdits(shiftIds)),
    undoEdit() {
      storeEdits(undoStack.at(-1));
      setUndoStack(undoStack.slice(0, -1));
    },
    markSaved(shiftIds) {
      storeEdits(omitEdits(shiftIds));
      setUndoStack([]);
    },
    restoreRefusedSave() {
      const isStaged = stageChanges(
        refusedSave.payload.shifts.map((shift) => ({
          ...shift,
          ...edits[shift.id],
          version: shift.version,
        })),
      );
      if (isStaged) outbox.dismissAction(refusedSave.clientId).catch(showErrorToast);
    },
  };
}
