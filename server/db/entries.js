import { buildBulkInsertSql } from './statements.js';

// prettier-ignore
const COLUMNS = [
  'id', 'eventId', 'kind', 'action', 'subjectId', 'shiftId', 'postId', 'userId', 'actorId',
  'actorName', 'occurredAt', 'receivedAt', 'deviceAt', 'clockFlag', 'deviceId', 'sequenceNumber',
  'lat', 'lng', 'voidedEntryId', 'licenceState', 'flags', 'detail',
];

// A "refused" entry's id is derived from the clientId, so a retried request inserts no duplicate.
export const INSERT_ENTRIES_SQL = `${buildBulkInsertSql('entries', COLUMNS)} on conflict (id) do nothing`;
