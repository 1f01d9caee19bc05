import { useState } from 'react';
import { useSelector } from 'react-redux';
import { addEdits } from '../../utils/rotaEdits';
import { showErrorToast } from '../../utils/toast';
import { useDraft } from '../data/useDraft';
import { useSession } from '../data/useSession';

const NO_EDITS = {};
const MAX_UNDO_STEPS = 30;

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

  const stageChanges = (changes) => replaceEdits(addEdits(edits, storedById, changes));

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
      stageChanges(
        refusedSave.payload.shifts.map((shift) => ({
          ...shift,
          ...edits[shift.id],
          version: shift.version,
        })),
      );
      outbox.dismissAction(refusedSave.clientId).catch(showErrorToast);
    },
  };
}
