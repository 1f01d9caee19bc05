import { Readable } from 'node:stream';
import { buildEventFileName } from '../../../rules/exports.js';
import { getOrgRow, queryOrgRows } from '../../db/orgScope.js';
import { createCsvFormatter } from '../exports/csv.js';
import { issueExport } from '../exports/issue.js';
import { serialiseExport, serialiseSeal } from '../exports/service.js';
import { getRecordBoundary } from '../record/boundary.js';
import { sealForExport } from '../record/seals.js';
import { selectEntriesByNumber, selectEntryCounts, selectRowOrder } from './queries.js';
import { buildEndRow, buildEntryRow, buildNeverArrivedRow, EVIDENCE_HEADINGS } from './rows.js';

// Small enough that formatting one batch delays other requests by only a few milliseconds.
const BATCH_SIZE = 200;
const RECENT_EXPORT_COUNT = 10;

const csv = createCsvFormatter(EVIDENCE_HEADINGS);

/** Holds no connection between batches, so a slow client cannot exhaust the pool. */
async function* generateEntryChunks({ db, now }, boundary) {
  const [{ numbers, ordinals }] = await selectRowOrder(db, { ...boundary, now });
  const findOrdinal = (number) => number && ordinals[numbers.indexOf(number)];

  // Lazy, because V8 allocates row objects in old space once a whole batch of them survives a GC.
  function* generateRows(entries, batchNumbers, startIndex) {
    const entriesByNumber = new Map();
    for (const entry of entries) entriesByNumber.set(entry.number, entry);
    for (const [index, number] of batchNumbers.entries()) {
      const entry = entriesByNumber.get(number);
      const ordinal = ordinals[startIndex + index];
      if (ordinal === null) yield buildNeverArrivedRow(entry);
      else yield buildEntryRow(entry, ordinal, findOrdinal(entry.voidedNumber));
    }
  }

  async function formatBatch(startIndex) {
    const batchNumbers = numbers.slice(startIndex, startIndex + BATCH_SIZE);
    const [{ entries }] = await selectEntriesByNumber(db, { numbers: batchNumbers });
    return csv.formatRows(generateRows(entries, batchNumbers, startIndex));
  }

  const batchCount = Math.ceil(numbers.length / BATCH_SIZE);
  const startIndexes = Array.from({ length: batchCount }, (unused, index) => index * BATCH_SIZE);
  // PostgreSQL reads the next batch while this process formats the current one.
  yield* Readable.from(startIndexes).map(formatBatch, { concurrency: 2 });
}

export async function exportEvidence(context) {
  const event = await getOrgRow(context, 'events', context.params.id);
  const boundary = await getRecordBoundary(context.db, event.id);
  // Runs while the rows stream. A failure is thrown where it is awaited, before the last row.
  const pendingSeal = sealForExport(context, event, boundary);
  pendingSeal.catch(() => {});

  async function* generateChunks() {
    yield csv.header;
    yield* generateEntryChunks(context, boundary);
    yield csv.formatRows([buildEndRow(context, event, await pendingSeal)]);
  }

  const fileName = buildEventFileName(event, 'evidence.csv');
  return issueExport(context, {
    kind: 'evidence',
    fileName,
    chunks: generateChunks(),
    pendingSeal,
  });
}

export async function getEvidenceSummary(context) {
  const { id: eventId } = await getOrgRow(context, 'events', context.params.id);
  const latestSeal = await queryOrgRows(context, 'seals')
    .where({ eventId })
    .orderByRaw('"lastEntryNumber" desc, "sealedAt" desc')
    .first();
  const recentExports = await queryOrgRows(context, 'exports')
    .where({ eventId })
    .orderBy('issuedAt', 'desc')
    .limit(RECENT_EXPORT_COUNT);
  const [counts] = await selectEntryCounts(context.db, { eventId });
  return {
    ...counts,
    latestSeal: latestSeal ? serialiseSeal(latestSeal) : null,
    recentExports: recentExports.map(serialiseExport),
  };
}
