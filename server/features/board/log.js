import { describeEntry } from '../../../rules/entryText.js';
import { createSearchMatcher } from '../../../rules/search.js';
import { getOrgRow } from '../../db/orgScope.js';
import { prepareStatement } from '../../db/statements.js';

const PAGE_SIZE = 100;
// Entries are searched as worded, which SQL cannot do. Batching keeps the event loop responsive.
const SEARCH_BATCH_SIZE = 1000;

const selectEntryNumbers = prepareStatement(`
  select number from entries
  where "eventId" = :eventId and "occurredAt" <= :at and (cast(:beforeId as uuid) is null
    or ("occurredAt", number) < (
      select "occurredAt", number from entries where id = :beforeId and "eventId" = :eventId))
  order by "occurredAt" desc, number desc`);

const selectEntries = prepareStatement(`
  select id, kind, action, "actorName", "occurredAt", "receivedAt", "deviceAt", "clockFlag", flags,
    "voidedEntryId", detail - 'licence' as detail
  from entries where number = any(:numbers)
  order by "occurredAt" desc, number desc`);

function serialiseLogEntry(entry, voidedIds) {
  const { user, location, concern } = entry.detail;
  return {
    ...entry,
    ...describeEntry(entry),
    name: user?.name ?? null,
    postName: (location ?? concern)?.postName ?? null,
    isVoided: voidedIds.has(entry.id),
  };
}

/** A page of entries up to `input.at` that match `input.search`, latest first. */
export async function getEventLog(context) {
  const { db, params } = context;
  const { at = 'infinity', beforeId = null, search } = context.input;
  const { id: eventId } = await getOrgRow(context, 'events', params.id);
  const numberRows = await selectEntryNumbers(db, { eventId, at, beforeId });
  const voidedIds = new Set(
    await db('entries').where({ eventId }).whereNotNull('voidedEntryId').pluck('voidedEntryId'),
  );
  const matchesSearch = createSearchMatcher(search);
  const isMatch = (item) =>
    matchesSearch(
      item.category,
      item.action,
      item.name,
      item.postName,
      item.actorName,
      item.detail,
    );

  const items = [];
  while (items.length <= PAGE_SIZE && numberRows.length > 0) {
    const batch = numberRows.splice(0, search ? SEARCH_BATCH_SIZE : PAGE_SIZE + 1);
    const entries = await selectEntries(db, { numbers: batch.map((row) => row.number) });
    items.push(...entries.map((entry) => serialiseLogEntry(entry, voidedIds)).filter(isMatch));
  }
  const nextBeforeId = items.length > PAGE_SIZE ? items[PAGE_SIZE - 1].id : null;
  return { items: items.slice(0, PAGE_SIZE), nextBeforeId };
}
