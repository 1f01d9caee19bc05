import { createSearchMatcher } from './search.js';
import { addDaysToDate, getLondonDate } from './time.js';

// A list that grows with history has two scopes. Devices store the "current" one, and request the
// remaining, "past", records one page at a time.

export const PAGE_SIZE = 50;
const RECENT_DAYS = 14;

/** The earliest date of the "current" scope. */
export const getCurrentScopeStart = (now) => addDaysToDate(getLondonDate(now), -RECENT_DAYS);

const getNameFields = (record) => [record.name ?? record.label];
const isUnarchived = (record) => !record.archived;

/** One page of the `records` that match `search`. `nextOffset` is null on the last page. */
export function selectPage(records, { search = '', offset = 0 }, getSearchFields = getNameFields) {
  const matchesSearch = createSearchMatcher(search);
  const matches = records.filter((record) => matchesSearch(...getSearchFields(record)));
  const endOffset = offset + PAGE_SIZE;
  return {
    items: matches.slice(offset, endOffset),
    nextOffset: endOffset < matches.length ? endOffset : null,
  };
}

/** The list response for `filter`, a listScopeSchema value. An empty one selects all `records`. */
export function selectScope(records, filter, { isCurrent = isUnarchived, getSearchFields } = {}) {
  if (filter.id) return { items: records.filter(({ id }) => id === filter.id) };
  if (!filter.scope) return { items: records };
  const pastRecords = records.filter((record) => !isCurrent(record));
  if (filter.scope === 'past') return selectPage(pastRecords, filter, getSearchFields);
  return { items: records.filter(isCurrent), pastCount: pastRecords.length };
}
