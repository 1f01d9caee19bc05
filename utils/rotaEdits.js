import { EDITABLE_SHIFT_FIELDS } from '../rules/schemas/rota';

// `edits` maps a shift id to its changed fields and the stored `version` that they were based on.
// A new shift has every field and no `version`.

const listChangedFields = (stored, edit) =>
  EDITABLE_SHIFT_FIELDS.filter((field) => field in edit && edit[field] !== stored?.[field]);

const pickFields = (source, fields) =>
  Object.fromEntries(fields.map((field) => [field, source[field]]));

const isEffective = (stored, edit) => Boolean(edit) && listChangedFields(stored, edit).length > 0;

/** Returns `edits` with `changes` added. Each change is `{ id, ...fields }`. */
export function addEdits(edits, storedById, changes) {
  const result = { ...edits };
  for (const { id, ...fields } of changes) {
    const stored = storedById.get(id);
    const earlierEdit = isEffective(stored, result[id]) ? result[id] : { version: stored?.version };
    const edit = { ...earlierEdit, ...fields };
    if (!isEffective(stored, edit) || (!stored && edit.cancelled)) delete result[id];
    else result[id] = pickFields(edit, ['version', ...listChangedFields(stored, edit)]);
  }
  return result;
}

function applyEdit(id, stored, edit) {
  if (!isEffective(stored, edit)) return { ...stored, stored, isStaged: false, isStale: false };
  const isStale = Boolean(stored) && stored.version !== edit.version;
  return { ...stored, cancelled: false, ...edit, id, stored, isStaged: true, isStale };
}

/** The ids of the stored shifts, then those of the new shifts in `edits`. */
function listShiftIds(storedById, edits) {
  const newIds = Object.keys(edits).filter((id) => !storedById.has(id) && !edits[id].version);
  return [...storedById.keys(), ...newIds];
}

/**
 * The rota as it would be after saving. Each shift gains `stored`, `isStaged` and `isStale`, which
 * means that someone else has saved the shift since the edit was staged.
 */
export function applyEdits(storedById, edits) {
  return listShiftIds(storedById, edits).map((id) => applyEdit(id, storedById.get(id), edits[id]));
}

export const countStagedShifts = (storedById, edits) =>
  listShiftIds(storedById, edits).filter((id) => isEffective(storedById.get(id), edits[id])).length;

/** The item of POST /events/:id/rota that saves `shift`. */
export const toShiftRequest = (shift) =>
  pickFields(shift, ['id', 'version', ...EDITABLE_SHIFT_FIELDS]);
