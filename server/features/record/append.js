import { randomUUID } from 'node:crypto';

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
  if (entries.length > 0) await context.insertEntries(entries);
  for (const entry of entries) context.invalidateTopics([entry.eventId, entry.userId]);
  return entries;
}
