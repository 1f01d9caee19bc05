import { isDeepStrictEqual } from 'node:util';
import sharp from 'sharp';
import { groupBy } from '../../rules/collections.js';
import { attachHeadcounts } from '../../rules/headcounts.js';
import { SECOND_MS, toMillis } from '../../rules/time.js';
import { findLastAction } from './actions.js';

const TIME_TOLERANCE_MS = 30 * SECOND_MS;

// Every row that a field write stored, with the clientId of that write. An overwritten
// availability answer remains only in the stored response to its write.
const STORED_ROWS_SQL = `
  select e.number, e."occurredAt",
    case e.kind
      when 'concern' then coalesce(e.detail ->> 'note', c."preCheckId"::text, c.id::text)
      when 'briefed' then e."subjectId"::text
      else e.id::text
    end as "clientId",
    jsonb_path_query_array(e.detail, 'strict $.**.photoFileId') as "fileIds"
  from entries e left join concerns c on c.id = e."subjectId"
  where e."deviceAt" is not null and e.kind <> 'refused'
  union all
  select null, null, id::text, jsonb_build_array("imageFileId") from certificates
  union all
  select null, (response ->> 'answeredAt')::timestamptz, "clientId"::text, '[]'
  from idempotency_keys, cast("responseBody" as jsonb) response
  where response ->> 'answeredAt' is not null and response ->> 'note' = "clientId"::text
  order by number`;

export const createCounts = (names) => Object.fromEntries(names.map((name) => [name, 0]));

async function loadStoredPhotos(db) {
  const photosByFileId = new Map();
  for (const { id, bytes } of await db('files').whereNotNull('bytes')) {
    const { width, height } = await sharp(bytes).metadata();
    photosByFileId.set(id, { fileId: id, width, height });
  }
  return photosByFileId;
}

async function loadRowsByClientId(db) {
  const photosByFileId = await loadStoredPhotos(db);
  const { rows } = await db.raw(STORED_ROWS_SQL);
  for (const row of rows) {
    row.photos = row.fileIds.filter(Boolean).map((fileId) => photosByFileId.get(fileId));
  }
  return groupBy(rows, (row) => row.clientId);
}

function classifyOutcome(action, rows, queuedItem) {
  const { isRefusalExpected, photosByRow, savedAtMs } = action;
  if (queuedItem?.state === 'refused' && queuedItem.error.message) {
    return isRefusalExpected && rows.length === 0 ? 'refused' : 'wronglyRefused';
  }
  if (rows.length < photosByRow.length) return 'lost';
  if (rows.length > photosByRow.length) return 'duplicated';
  if (isRefusalExpected) return 'wronglyAccepted';

  const isMistimed = ({ occurredAt }) =>
    occurredAt !== null && Math.abs(toMillis(occurredAt) - savedAtMs) > TIME_TOLERANCE_MS;
  if (rows.some(isMistimed)) return 'mistimed';
  const storedPhotosByRow = rows.map((row) => row.photos);
  return isDeepStrictEqual(storedPhotosByRow, photosByRow) ? 'storedOnce' : 'photoMissingOrWrong';
}

/** Counts the values, of those that each write replaces, that are not from `actor`'s last write. */
async function countStaleValues(actor) {
  const { user, zone, fixture } = actor;
  const listItems = async (path) => (await user.ok.get(path)).items;
  const isCurrentByValue = [];

  const answer = findLastAction(actor, 'saveAvailability');
  if (answer) {
    const answers = await listItems('/me/availability');
    isCurrentByValue.push(answers.some(({ note }) => note === answer.clientId));
  }
  const absence = findLastAction(actor, 'reportAbsence', 'withdrawAbsence');
  if (absence) {
    const [storedAbsence] = await listItems('/me/absences');
    const isReport = absence.kind === 'reportAbsence';
    isCurrentByValue.push(isReport ? storedAbsence?.id === absence.clientId : !storedAbsence);
  }
  const headcount = findLastAction(actor, 'recordHeadcount');
  if (headcount) {
    const headcounts = await listItems(`/events/${fixture.event.id}/headcounts`);
    const [{ latest }] = attachHeadcounts([zone], headcounts);
    isCurrentByValue.push(latest?.id === headcount.clientId);
  }
  return isCurrentByValue.filter((isCurrent) => !isCurrent).length;
}

/** Compares the database and each phone's refusals with the `savedActions` of `actors`. */
export async function checkOutcomes(db, actors) {
  const rowsByClientId = await loadRowsByClientId(db);
  const outcomeCounts = createCounts(['storedOnce', 'refused', 'photosStored']);
  const failureCounts = createCounts([
    'lost',
    'duplicated',
    'mistimed',
    'wronglyRefused',
    'wronglyAccepted',
    'photoMissingOrWrong',
    'staleValues',
  ]);
  const storedKinds = new Set();

  for (const actor of actors) {
    for (const action of actor.savedActions) {
      const { clientId, kind, payload, photos } = action;
      const queuedItem = actor.phone.getQueuedItems().find((item) => item.clientId === clientId);
      const outcome = classifyOutcome(action, rowsByClientId.get(clientId) ?? [], queuedItem);
      rowsByClientId.delete(clientId);
      if (outcome in outcomeCounts) outcomeCounts[outcome] += 1;
      else failureCounts[outcome] += 1;
      if (outcome !== 'storedOnce') continue;
      outcomeCounts.photosStored += photos.length;
      storedKinds.add(kind);
      if (payload.action) storedKinds.add(payload.action);
    }
    failureCounts.staleValues += await countStaleValues(actor);
  }
  failureCounts.unexpectedRecords = rowsByClientId.size;
  return { outcomeCounts, failureCounts, storedKinds };
}
