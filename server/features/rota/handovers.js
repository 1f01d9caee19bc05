import { indexById } from '../../../rules/collections.js';
import { deriveUuid } from '../../hashing.js';

/** The id of the shift that continues `shiftId` if it is handed over at `version`. */
export const deriveSuccessorId = (shiftId, version) => deriveUuid(shiftId, version, 'handover');

function findSuccessor(shift, shiftsById) {
  for (let version = shift.version - 1; version > 0; version -= 1) {
    const successor = shiftsById.get(deriveSuccessorId(shift.id, version));
    if (successor?.start === shift.end) return successor;
  }
  return null;
}

/** Replaces the parts of each shift that a handover split with one open slot, at its last post. */
export function mergeHandovers(shifts) {
  const shiftsById = indexById(shifts);
  // Latest first, so that a successor has already absorbed its own successor.
  for (const shift of shifts.toSorted((a, b) => b.start.localeCompare(a.start))) {
    const successor = findSuccessor(shift, shiftsById);
    if (!successor) continue;
    shiftsById.set(shift.id, { ...successor, id: shift.id, start: shift.start, userId: null });
    shiftsById.delete(successor.id);
  }
  return [...shiftsById.values()];
}
