import { prepareBulkInsert } from '../../db/statements.js';
import { deriveUuid } from '../../hashing.js';
import { computeRecordDigests } from './digest.js';

// A seal's id is derived from its digest, so sealing an unchanged record again stores nothing.
export const insertSeals = prepareBulkInsert(
  'seals',
  ['id', 'orgId', 'eventId', 'source', 'lastEntryNumber', 'entryCount', 'sha256', 'sealedAt'],
  'on conflict (id) do nothing',
);

/** Returns the event's `seals`, oldest first, each with `isMatch`, and the computed `digests`. */
export async function verifySeals(db, eventId, extraEntryNumbers = []) {
  const storedSeals = await db('seals').where({ eventId }).orderBy(['lastEntryNumber', 'sealedAt']);
  const entryNumbers = storedSeals.map((seal) => seal.lastEntryNumber);
  const digests = await computeRecordDigests(db, eventId, [...entryNumbers, ...extraEntryNumbers]);
  const seals = storedSeals.map((seal) => ({
    ...seal,
    isMatch: digests.get(seal.lastEntryNumber).sha256 === seal.sha256,
  }));
  return { seals, digests, isIntact: seals.every((seal) => seal.isMatch) };
}

/**
 * Returns an unsaved seal of `event` up to `boundary`, a result of getRecordBoundary.
 * `matchesEarlierSeals` is false if the record was altered, so that resealing cannot hide that.
 */
export async function computeSeal({ db, now }, event, { lastEntryNumber }, source) {
  const { digests, isIntact } = await verifySeals(db, event.id, [lastEntryNumber]);
  const { sha256, entryCount } = digests.get(lastEntryNumber);
  return {
    id: deriveUuid(sha256, source),
    orgId: event.orgId,
    eventId: event.id,
    source,
    lastEntryNumber,
    entryCount,
    sha256,
    sealedAt: now,
    matchesEarlierSeals: isIntact,
  };
}

export async function sealForExport(context, event, boundary) {
  const seal = await computeSeal(context, event, boundary, 'export');
  await insertSeals(context.db, [seal]);
  return seal;
}
