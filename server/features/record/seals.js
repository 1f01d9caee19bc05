import { getDistinctValues } from '../../../rules/collections.js';
import { prepareBulkInsert } from '../../db/statements.js';
import { computeSha256, deriveUuid } from '../../hashing.js';
import { computeRecordDigests } from './digest.js';
import { computeFileHashes, listNamedFileIds } from './fileHashes.js';

// prettier-ignore
const COLUMNS = [
  'id', 'orgId', 'eventId', 'source', 'lastEntryNumber', 'entryCount', 'fileHashes', 'sha256',
  'sealedAt',
];

// A seal's id is derived from its digest, so sealing an unchanged record again stores nothing.
export const insertSeals = prepareBulkInsert('seals', COLUMNS, 'on conflict (id) do nothing');

const listSealedFileIds = (fileHashes) =>
  Object.keys(fileHashes ?? {}).filter((id) => fileHashes[id] !== null);

/** docs/evidence.md defines this digest. Any change to it invalidates existing seals. */
function computeSealDigest(entryDigest, fileHashes) {
  if (fileHashes === null) return entryDigest;
  const fileLines = listSealedFileIds(fileHashes).map((id) => `${id} ${fileHashes[id]}`);
  return computeSha256([entryDigest, ...fileLines.sort()].join('\n'));
}

function verifySeal(seal, digests, currentHashes) {
  const { lastEntryNumber, fileHashes } = seal;
  const sha256 = computeSealDigest(digests.get(lastEntryNumber).sha256, fileHashes);
  const alteredFileIds = listSealedFileIds(fileHashes).filter(
    (id) => currentHashes.get(id) !== fileHashes[id],
  );
  return {
    ...seal,
    alteredFileIds,
    isMatch: sha256 === seal.sha256 && alteredFileIds.length === 0,
  };
}

/**
 * Returns the event's `seals`, oldest first, each with `isMatch`. The returned `digests` and
 * `currentHashes` also cover `extraEntryNumbers` and `extraFileIds`, so nothing is read twice.
 */
export async function verifySeals(db, eventId, extraEntryNumbers = [], extraFileIds = []) {
  const storedSeals = await db('seals').where({ eventId }).orderBy(['lastEntryNumber', 'sealedAt']);
  const entryNumbers = storedSeals.map((seal) => seal.lastEntryNumber);
  const fileIds = storedSeals.flatMap((seal) => listSealedFileIds(seal.fileHashes));
  const digests = await computeRecordDigests(db, eventId, [...entryNumbers, ...extraEntryNumbers]);
  const currentHashes = await computeFileHashes(db, [...fileIds, ...extraFileIds]);
  const seals = storedSeals.map((seal) => verifySeal(seal, digests, currentHashes));
  return {
    seals,
    digests,
    currentHashes,
    isIntact: seals.every((seal) => seal.isMatch),
    alteredFileIds: getDistinctValues(seals.flatMap((seal) => seal.alteredFileIds)),
  };
}

/**
 * Returns an unsaved seal of `event` up to `boundary`, a result of getRecordBoundary.
 * `matchesEarlierSeals` is false if the record was altered, so that resealing cannot hide that.
 */
export async function computeSeal({ db, now }, event, boundary, source) {
  const { lastEntryNumber } = boundary;
  const fileIds = await listNamedFileIds(db, boundary);
  const verification = await verifySeals(db, event.id, [lastEntryNumber], fileIds);
  const { sha256: entryDigest, entryCount } = verification.digests.get(lastEntryNumber);
  const fileHashes = Object.fromEntries(
    fileIds.map((id) => [id, verification.currentHashes.get(id)]),
  );
  const sha256 = computeSealDigest(entryDigest, fileHashes);
  return {
    id: deriveUuid(sha256, source),
    orgId: event.orgId,
    eventId: event.id,
    source,
    lastEntryNumber,
    entryCount,
    fileHashes,
    sha256,
    sealedAt: now,
    matchesEarlierSeals: verification.isIntact,
  };
}

export async function sealForExport(context, event, boundary) {
  const seal = await computeSeal(context, event, boundary, 'export');
  await insertSeals(context.db, [seal]);
  return seal;
}
