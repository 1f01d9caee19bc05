import { getCheckInOpenTime } from './attendance.js';
import { compareByName, compareText } from './collections.js';
import { createCoverageLookup, isPresent, toSlotGroups } from './coverage.js';
import { toMillis } from './time.js';

export const OUTSTANDING_TYPES = [
  'critical_post',
  'short_post',
  'not_briefed',
  'pre_check',
  'concern',
];

// These keep an item's text within LIMITS.textLength.
const MAX_LISTED_NAMES = 8;
const MAX_EXCERPT_LENGTH = 160;

function formatNames(rows) {
  const names = rows.slice(0, MAX_LISTED_NAMES).map((row) => row.name);
  const unlistedCount = rows.length - names.length;
  return names.join(', ') + (unlistedCount > 0 ? ` and ${unlistedCount} more` : '');
}

function formatExcerpt(text) {
  const characters = [...text];
  if (characters.length <= MAX_EXCERPT_LENGTH) return text;
  return `${characters.slice(0, MAX_EXCERPT_LENGTH).join('')}…`;
}

/** The item for a post that is short of licensed people, or null. */
function findStaffingItem(post, { presentCount, neededCount, dueGroups }) {
  const unlicensedRows = dueGroups.filter((row) => isPresent(row) && row.licenceLapsed);
  const isUncovered = post.critical && unlicensedRows.length === presentCount;
  if (!isUncovered && presentCount === neededCount && unlicensedRows.length === 0) return null;

  const absentRows = dueGroups.filter((row) => row.userId && !isPresent(row));
  const openSlotCount = dueGroups.filter((row) => !row.userId).length;
  const sentences = [
    neededCount === 0
      ? 'Nobody is due on this post.'
      : `${presentCount} of ${neededCount} present.`,
    unlicensedRows.length > 0 && `No valid licence: ${formatNames(unlicensedRows)}.`,
    absentRows.length > 0 && `Not on post: ${formatNames(absentRows)}.`,
    openSlotCount > 0 && `Open slots: ${openSlotCount}.`,
  ];
  return {
    type: isUncovered ? 'critical_post' : 'short_post',
    subjectId: post.postId,
    title: post.postName,
    detail: sentences.filter(Boolean).join(' '),
    awaitedTeamId: absentRows.find((row) => row.status === 'expected')?.teamId ?? null,
  };
}

function listUnbriefedItems(rows, briefedUserIds) {
  const briefedIds = new Set(briefedUserIds);
  const unbriefedRows = rows.filter((row) => isPresent(row) && !briefedIds.has(row.userId));
  const rowsByUser = new Map(unbriefedRows.map((row) => [row.userId, row]));
  return [...rowsByUser.values()].sort(compareByName).map((row) => ({
    type: 'not_briefed',
    subjectId: row.userId,
    title: row.name,
    detail: `Not briefed. ${row.postName}, ${row.teamName}.`,
  }));
}

const buildPreCheckItem = (post) => ({
  type: 'pre_check',
  subjectId: post.postId,
  title: post.postName,
  detail: 'Pre-check not done.',
});

const buildConcernItem = (concern) => ({
  type: 'concern',
  subjectId: concern.id,
  title: `${concern.urgent ? 'Urgent concern' : 'Concern'} at ${concern.postName ?? concern.floorLabel}`,
  detail: formatExcerpt(concern.description),
});

export const listUnfinishedRows = (rows, now) =>
  rows.filter((row) => !row.removed && toMillis(now) < toMillis(row.end));

/**
 * Returns `{ type, subjectId, title, detail }` for everything that prevents opening. `rows` are
 * board rows, and `facts` is the response of GET /events/:id/readiness.
 */
export function listOutstandingItems(rows, facts, now) {
  const unfinishedRows = listUnfinishedRows(rows, now);
  // Before check-in opens no shift is due, which must not be reported as ready.
  const firstOpenMs = Math.min(...new Set(unfinishedRows.map(getCheckInOpenTime)));
  const assessedMs = Math.max(toMillis(now), firstOpenMs);
  const getCoverage = createCoverageLookup(toSlotGroups(unfinishedRows), assessedMs);
  const posts = [...facts.posts].sort((a, b) => compareText(a.postName, b.postName));

  return [
    ...posts.map((post) => findStaffingItem(post, getCoverage(post.postId))).filter(Boolean),
    ...listUnbriefedItems(unfinishedRows, facts.briefedUserIds),
    ...posts
      .filter((post) => post.needsPreCheck && getCoverage(post.postId).neededCount > 0)
      .map(buildPreCheckItem),
    ...facts.concerns.map(buildConcernItem),
  ];
}

/** The form in which a sign-off stores an outstanding item. */
export const toRecordedItem = ({ type, title, detail }) => ({ type, text: `${title}: ${detail}` });
