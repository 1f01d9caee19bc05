/** Equivalent of Map.groupBy, which neither Node 20 nor Hermes implements. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const indexById = (items) => new Map(items.map((item) => [item.id, item]));

/** Concatenates `lists`, keeping only the first item with each id. */
export function mergeById(...lists) {
  const itemsById = new Map();
  for (const item of lists.flat()) {
    if (!itemsById.has(item.id)) itemsById.set(item.id, item);
  }
  return [...itemsById.values()];
}

/** Removes duplicates, null and undefined from `values`. */
export const getDistinctValues = (values) => [...new Set(values)].filter((value) => value != null);

/** Natural sort order: "Gate 2" precedes "Gate 10". */
export const compareText = new Intl.Collator('en-GB', { numeric: true }).compare;

export const compareByName = (a, b) => compareText(a.name, b.name);

export const compareByDate = (a, b) => a.date.localeCompare(b.date) || compareByName(a, b);

/** Merges `record` into the item with the same id, or appends it. Does not mutate `items`. */
export function upsertById(items, record) {
  if (!items.some((item) => item.id === record.id)) return [...items, record];
  return updateById(items, record);
}

/** Merges `changes` into the item whose id is `changes.id`. Does not mutate `items`. */
export const updateById = (items, changes) =>
  items.map((item) => (item.id === changes.id ? { ...item, ...changes } : item));
