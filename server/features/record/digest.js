import { createHash } from 'node:crypto';
import { prepareStatement } from '../../db/statements.js';

const BATCH_SIZE = 2000;
const MIN_BIGINT = '-9223372036854775808';

// The sealed form of an entry. Any change to it invalidates every existing seal. It names its
// columns so that later ones are excluded, and depends on no session setting such as TimeZone,
// DateStyle or extra_float_digits.
const CANONICAL_ENTRY_SQL = `json_build_array(
  number, id, "eventId", kind, action, "subjectId", "shiftId", "postId", "userId", "actorId",
  "actorName", "occurredAt" at time zone 'UTC', "receivedAt" at time zone 'UTC',
  "deviceAt" at time zone 'UTC', "clockFlag", "deviceId", "sequenceNumber",
  encode(float8send(lat), 'hex'), encode(float8send(lng), 'hex'), "voidedEntryId", "licenceState",
  flags, detail)::text`;

const selectEntryHashes = prepareStatement(`
  select count(*) as "entryCount", cast(max(number) + 1 as text) as "nextNumber",
    string_agg(hash, '' order by number) as hashes
  from (
    select number, sha256(convert_to(${CANONICAL_ENTRY_SQL}, 'UTF8')) as hash from entries
    where "eventId" = :eventId and number >= :firstNumber and number <= :lastEntryNumber
    order by number limit ${BATCH_SIZE}) batch`);

/**
 * Returns a Map from each of `lastEntryNumbers` to the `{ sha256, entryCount }` of the event's
 * entries up to that number. Reads each entry once. docs/evidence.md defines the digest.
 */
export async function computeRecordDigests(db, eventId, lastEntryNumbers) {
  const hash = createHash('sha256').update(eventId);
  const digests = new Map();
  let entryCount = 0;
  // Starts below zero, so that a forged entry with a negative number is hashed too.
  let firstNumber = MIN_BIGINT;

  for (const lastEntryNumber of lastEntryNumbers.toSorted((a, b) => a - b)) {
    let batch;
    do {
      [batch] = await selectEntryHashes(db, { eventId, firstNumber, lastEntryNumber });
      hash.update(batch.hashes ?? '');
      entryCount += batch.entryCount;
      firstNumber = batch.nextNumber ?? firstNumber;
    } while (batch.entryCount === BATCH_SIZE);
    digests.set(lastEntryNumber, { sha256: hash.copy().digest('hex'), entryCount });
  }
  return digests;
}
