import { getDistinctValues, groupBy } from '../rules/collections';
import { createSearchMatcher } from '../rules/search';

const STATE_PREDICATES = {
  needed: (row) => !row.cancelled && !row.isUnfilledPart,
  filled: (row) => !row.cancelled && Boolean(row.userId),
  open: (row) => !row.cancelled && !row.userId && !row.isUnfilledPart,
  warning: (row) => row.warnings.length > 0,
};

/** Returns `{ needed, filled, open, warning }`. */
export const countRowsByState = (rows) =>
  Object.fromEntries(
    Object.entries(STATE_PREDICATES).map(([state, isInState]) => [
      state,
      rows.filter(isInState).length,
    ]),
  );

// Independent of the assignee, so that a slot keeps its position when it is filled.
const compareRows = (a, b) => ((a.start === b.start ? a.id < b.id : a.start < b.start) ? -1 : 1);

/** Returns `{ post, postRows, rows }` per matching post. `postRows` ignores the row filters. */
function filterPosts({ rows, postsById }, { searchText, status, teamId, zoneId, postId }) {
  const matchesSearch = createSearchMatcher(searchText);
  const rowsByPost = groupBy(rows, (row) => row.postId);
  const isMatchingRow = (row) =>
    (!status || STATE_PREDICATES[status](row)) &&
    (!teamId || row.teamId === teamId) &&
    matchesSearch(row.name, row.postName, row.person?.tabardNumber);
  const isListedWhenEmpty = (post) =>
    !post.archived && !status && !teamId && matchesSearch(post.name);

  return [...postsById.values()]
    .filter((post) => (!zoneId || post.zoneId === zoneId) && (!postId || post.id === postId))
    .map((post) => {
      const postRows = rowsByPost.get(post.id) ?? [];
      return { post, postRows, rows: postRows.filter(isMatchingRow).sort(compareRows) };
    })
    .filter((section) => section.rows.length > 0 || isListedWhenEmpty(section.post));
}

/** Splits a post into items of at most `chunkSize` rows, so that a large post is virtualised. */
function buildPostItems({ post, postRows, rows }, chunkSize) {
  const teamNames = getDistinctValues(postRows.map((row) => row.teamName));
  const section = {
    type: 'post',
    post,
    rows,
    counts: countRowsByState(postRows),
    soleTeamName: teamNames.length === 1 ? teamNames[0] : null,
  };
  const chunkCount = Math.max(1, Math.ceil(rows.length / chunkSize));
  return Array.from({ length: chunkCount }, (unused, index) => ({
    ...section,
    key: `${post.id}.${index}`,
    hasHeading: index === 0,
    chunkRows: rows.slice(index * chunkSize, (index + 1) * chunkSize),
  }));
}

/** VirtualList items: each zone's heading, followed by its posts. */
export function buildRotaListItems(rota, filters, chunkSize) {
  const sectionsByZone = groupBy(filterPosts(rota, filters), ({ post }) => post.zoneId);
  const rowsByZone = groupBy(rota.rows, (row) => rota.postsById.get(row.postId)?.zoneId);
  return [...sectionsByZone].flatMap(([zoneId, sections]) => {
    const zoneItem = {
      type: 'zone',
      key: zoneId,
      name: sections[0].post.zoneName,
      floorLabel: sections[0].post.floorLabel,
      rows: sections.flatMap((section) => section.rows),
      counts: countRowsByState(rowsByZone.get(zoneId) ?? []),
    };
    const postItems = sections.flatMap((section) => buildPostItems(section, chunkSize));
    postItems[0].isFirst = true;
    postItems.at(-1).isLast = true;
    return [zoneItem, ...postItems];
  });
}
