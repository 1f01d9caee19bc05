import { randomUUID } from 'node:crypto';
import { prepareBulkInsert } from '../../db/statements.js';

// prettier-ignore
const COLUMNS = [
  'id', 'eventId', 'kind', 'action', 'subjectId', 'shiftId', 'postId', 'userId', 'actorId',
  'actorName', 'occurredAt', 'receivedAt', 'deviceAt', 'clockFlag', 'deviceId', 'sequenceNumber',
  'lat', 'lng', 'voidedEntryId', 'licenceState', 'flags', 'detail',
];

// A "refused" entry's id is derived from the clientId, so a retried request inserts no duplicate.
const insertEntries = prepareBulkInsert('entries', COLUMNS, 'on conflict (id) do nothing');

/**
 * Appends to the event record (docs/record.md). Author, timestamps and position default to those
 * of `context`. Invalidates the topics of each entry's `eventId` and `userId`.
 */
export async function appendEntries(context, partialEntries) {
  const entries = partialEntries.map((entry) => ({
    id: randomUUID(),
    actorId: context.actor.id,
    actorName: context.actor.name,
    licenceState: entry.detail.licence?.state ?? null,
    flags: [],
    ...context.provenance,
    ...entry,
  }));
  await insertEntries(context.db, entries);
  for (const entry of entries) context.invalidateTopics([entry.eventId, entry.userId]);
  return entries;
}
