import { compareText, getDistinctValues, groupBy } from '../../../../rules/collections.js';
import { computeOccupancy, exceedsCapacity } from '../../../../rules/headcounts.js';
import { formatNumber } from '../../../../rules/schemas/fields.js';
import { drawHeading, drawParagraph, ensureSpace } from '../pdf/document.js';
import { drawTable } from '../pdf/table.js';

const BRIEFING_COLUMNS = { Time: 14, 'Given by': 30, Teams: 44, Attended: 12 };
const PRE_CHECK_COLUMNS = { Time: 14, Post: 30, 'Checked by': 26, Checklist: 14, Result: 16 };
const HEADCOUNT_COLUMNS = {
  Time: 14,
  'Counted by': 30,
  Count: 14,
  Capacity: 14,
  'Of capacity': 28,
};

export const listIssues = (preCheck) =>
  preCheck.detail.results.filter(({ result }) => result === 'Issue');

export const isOverCapacity = (headcount) => exceedsCapacity(headcount.detail);

export function listUnbriefedNames({ arrivals, briefedUserIds }) {
  const unbriefed = arrivals.filter(({ userId }) => !briefedUserIds.has(userId));
  return [...new Map(unbriefed.map(({ userId, user }) => [userId, user.name])).values()];
}

const joinNames = (names) => names.toSorted(compareText).join(', ');

function drawTitledText(doc, title, text) {
  doc.moveDown(0.7);
  ensureSpace(doc, 40);
  drawParagraph(doc, title, { variant: 'cellStrong', spaceAfter: 1 });
  drawParagraph(doc, text, { variant: 'cell', spaceAfter: 0 });
}

export function drawBriefings(doc, report) {
  const { listEntries, formatTime } = report;
  const attendeesByBriefing = groupBy(listEntries('briefed'), (entry) => entry.subjectId);
  const rows = listEntries('briefing').map(({ subjectId, occurredAt, actorName, detail }) => ({
    cells: [
      formatTime(occurredAt),
      actorName,
      joinNames(detail.teams.map((team) => team.name)),
      formatNumber(detail.attendeeCount),
    ],
    notes: joinNames(
      (attendeesByBriefing.get(subjectId) ?? []).map((entry) => entry.detail.user.name),
    ),
  }));
  drawHeading(doc, 'Briefings', rows.length === 0 && 'No briefing was recorded.');
  drawTable(doc, BRIEFING_COLUMNS, rows);

  const unbriefedNames = listUnbriefedNames(report);
  if (rows.length > 0 && unbriefedNames.length > 0) {
    drawTitledText(doc, 'Arrived, but not recorded at any briefing', joinNames(unbriefedNames));
  }
}

const formatChecklist = ({ detail }) => detail.results.map(({ text }) => `•  ${text}`).join('\n');

export function drawPreChecks(doc, { listEntries, formatTime }) {
  const preChecks = listEntries('pre_check');
  const checklists = getDistinctValues(preChecks.map(formatChecklist));
  const rows = preChecks.map((preCheck) => {
    const { occurredAt, actorName, detail } = preCheck;
    const issues = listIssues(preCheck);
    const itemCount = detail.results.length;
    return {
      cells: [
        formatTime(occurredAt),
        detail.location.postName,
        actorName,
        `Checklist ${checklists.indexOf(formatChecklist(preCheck)) + 1}`,
        {
          text: `${itemCount - issues.length} of ${itemCount} OK`,
          colour: issues.length > 0 ? 'danger' : 'strong',
        },
      ],
      notes: issues.map(({ text, note }) => `Issue with “${text}”: ${note}`),
    };
  });
  drawHeading(doc, 'Pre-checks', rows.length === 0 && 'No pre-check was recorded.');
  drawTable(doc, PRE_CHECK_COLUMNS, rows);
  for (const [index, checklist] of checklists.entries()) {
    drawTitledText(doc, `Checklist ${index + 1}, as worded at the time`, checklist);
  }
}

function buildHeadcountRow(headcount, formatTime) {
  const { zoneName, floorLabel, count, capacity } = headcount.detail;
  const { percent } = computeOccupancy(headcount.detail);
  const percentage = percent !== null && `${percent}%`;
  return {
    group: `${zoneName} · ${floorLabel}`,
    cells: [
      formatTime(headcount.occurredAt),
      headcount.actorName,
      formatNumber(count),
      formatNumber(capacity),
      isOverCapacity(headcount)
        ? { text: percentage ? `${percentage}, over capacity` : 'Over capacity', colour: 'danger' }
        : percentage,
    ],
  };
}

export function drawHeadcounts(doc, { listEntries, formatTime }) {
  const rows = listEntries('headcount')
    .map((headcount) => buildHeadcountRow(headcount, formatTime))
    .sort((a, b) => compareText(a.group, b.group));
  drawHeading(doc, 'Headcounts', rows.length === 0 && 'No headcount was recorded.');
  drawTable(doc, HEADCOUNT_COLUMNS, rows);
}
