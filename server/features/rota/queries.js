import { buildUpsertClause, prepareBulkInsert, prepareStatement } from '../../db/statements.js';

const COMMON_COLUMNS = ['postId', 'teamId', 'start', 'end', 'version', 'updatedAt', 'seenByUser'];
const MUTABLE_SHIFT_COLUMNS = [...COMMON_COLUMNS, 'userId', 'cancelled', 'previous'];

export const upsertShifts = prepareBulkInsert(
  'shifts',
  ['id', 'orgId', 'eventId', ...MUTABLE_SHIFT_COLUMNS],
  `${buildUpsertClause('id', MUTABLE_SHIFT_COLUMNS)} where shifts."eventId" = excluded."eventId"`,
);

export const upsertFormerAssignments = prepareBulkInsert(
  'former_assignments',
  ['shiftId', 'userId', 'orgId', 'eventId', ...COMMON_COLUMNS],
  buildUpsertClause('"shiftId", "userId"', COMMON_COLUMNS),
);

/** Deletes former assignments whose user has been assigned to the same shift again. */
export const deleteRestoredAssignments = prepareStatement(`
  delete from former_assignments f using shifts s
  where f."eventId" = :eventId and s.id = f."shiftId" and s."userId" = f."userId"`);

/** Selects each `:requested` shift that overlaps a stored shift outside `:changedIds`. */
export const selectStoredOverlaps = prepareStatement(`
  select requested.id, stored.start, stored."end", e.name as "eventName"
  from json_populate_recordset(null::shifts, :requested) requested
  join shifts stored on stored."userId" = requested."userId" and not stored.cancelled
    and stored."end" > requested.start and stored.start < requested."end"
  join events e on e.id = stored."eventId"
  where stored.id not in (select unnest(cast(:changedIds as uuid[])))`);
