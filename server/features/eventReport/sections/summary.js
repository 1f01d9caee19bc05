import { getDistinctValues } from '../../../../rules/collections.js';
import { describeEntry } from '../../../../rules/entryText.js';
import { ALTERED_RECORD_WARNING, formatIssueTime } from '../../../../rules/exports.js';
import { formatNumber } from '../../../../rules/schemas/fields.js';
import { formatDate } from '../../../../rules/time.js';
import {
  applyTextStyle,
  COLOURS,
  CONTENT_WIDTH,
  drawHeading,
  drawParagraph,
  MARGIN,
} from '../pdf/document.js';
import { isOverCapacity, listIssues, listUnbriefedNames } from './checks.js';
import { listConcerns } from './concerns.js';

const FIGURES_PER_ROW = 4;
const FIGURE_GAP = 6;
const FIGURE_HEIGHT = 48;
const FIGURE_PADDING = 8;
const FIGURE_WIDTH = (CONTENT_WIDTH + FIGURE_GAP) / FIGURES_PER_ROW - FIGURE_GAP;

/** Each figure is `[label, countedItems, colour]`. The colour applies if there are any items. */
function listFigures(report) {
  const { assignments, arrivals, licenceExceptions, listEntries } = report;
  const booked = assignments.filter(({ userId }) => userId);
  const concerns = listConcerns(report);
  return [
    ['Shifts booked', booked],
    ['People who arrived', getDistinctValues(arrivals.map(({ userId }) => userId))],
    ['Never arrived', booked.filter(({ outcome }) => outcome === 'never_arrived'), 'danger'],
    ['Open slots', assignments.filter(({ userId }) => !userId), 'caution'],
    ['Licence exceptions', licenceExceptions, 'danger'],
    ['Arrived, not briefed', listUnbriefedNames(report), 'caution'],
    ['Pre-checks done', listEntries('pre_check')],
    ['Pre-check issues', listEntries('pre_check').flatMap(listIssues), 'caution'],
    ['Concerns reported', concerns],
    ['Concerns unresolved', concerns.filter(({ isClosed }) => !isClosed), 'danger'],
    ['Headcounts taken', listEntries('headcount')],
    ['Counts over capacity', listEntries('headcount').filter(isOverCapacity), 'danger'],
  ];
}

function drawFigures(doc, figures) {
  const top = doc.y;
  for (const [index, [label, items, alertColour]] of figures.entries()) {
    const x = MARGIN + (index % FIGURES_PER_ROW) * (FIGURE_WIDTH + FIGURE_GAP);
    const y = top + Math.floor(index / FIGURES_PER_ROW) * (FIGURE_HEIGHT + FIGURE_GAP);
    const colour = alertColour && items.length > 0 ? alertColour : 'strong';
    doc.roundedRect(x, y, FIGURE_WIDTH, FIGURE_HEIGHT, 6).fill(COLOURS.tint);
    applyTextStyle(doc, { variant: 'figure', colour });
    doc.text(formatNumber(items.length), x + FIGURE_PADDING, y + FIGURE_PADDING);
    applyTextStyle(doc, { variant: 'cell', colour: 'second' }).text(label);
    doc.y = y + FIGURE_HEIGHT + FIGURE_GAP;
  }
}

export function drawSummary(doc, report) {
  const { event, venue, organisation, seal, now, issuedToName, formatTime } = report;
  drawParagraph(doc, `${organisation.name} · Stewarding report`, {
    variant: 'bodyStrong',
    colour: 'second',
  });
  drawParagraph(doc, event.name, { variant: 'title', colour: 'brand' });
  drawParagraph(doc, `${formatDate(event.date, 'EEEE d MMMM yyyy')} · ${venue.name}`, {
    variant: 'bodyStrong',
  });
  drawParagraph(
    doc,
    `Issued to ${issuedToName} on ${formatIssueTime(now)}. All times are UK time.`,
    { colour: 'second' },
  );

  const warningStyle = { variant: 'bodyStrong', colour: 'danger' };
  if (event.cancelled) drawParagraph(doc, 'This event was cancelled.', warningStyle);
  if (!seal.matchesEarlierSeals) drawParagraph(doc, ALTERED_RECORD_WARNING, warningStyle);

  const isUnfinished = report.assignments.some(({ end }) => end > now);
  drawHeading(doc, 'Summary', isUnfinished && 'Some shifts had not ended when this was issued.');
  drawFigures(doc, listFigures(report));
  for (const entry of report.listEntries('event')) {
    const { action, detail } = describeEntry(entry);
    drawParagraph(
      doc,
      `${action} by ${entry.actorName} (${formatTime(entry.occurredAt)}): ${detail}`,
    );
  }
}

export function drawSignOffs(doc, { listEntries, formatTime }) {
  const signOffs = listEntries('sign_off');
  drawHeading(doc, 'Sign-off', signOffs.length === 0 && 'No sign-off was recorded.');
  for (const { actorName, occurredAt, detail } of signOffs) {
    const { reason, outstanding } = detail;
    drawParagraph(doc, `${formatTime(occurredAt)} · Signed off to open by ${actorName}`, {
      variant: 'bodyStrong',
    });
    if (reason) drawParagraph(doc, `Reason given: ${reason}`);
    drawParagraph(
      doc,
      outstanding.length > 0 ? 'Outstanding at that time:' : 'Nothing was outstanding.',
    );
    for (const { text } of outstanding) {
      drawParagraph(doc, `•  ${text}`, { variant: 'cell', indent: 8, spaceAfter: 1 });
    }
    doc.moveDown(0.5);
  }
}

export function drawProvenance(doc, { seal }) {
  drawHeading(doc, 'About this report');
  drawParagraph(
    doc,
    'This report was made from the event’s record in Tabard. People, posts, plans and licences appear as they stood when each entry was made. Anything that a phone had not yet sent is not included. The organiser’s control room can confirm that this file is unaltered, with “Check an export”.',
  );
  const sealText = `Entries sealed: ${formatNumber(seal.entryCount)}\nSeal: ${seal.sha256}`;
  drawParagraph(doc, sealText, { variant: 'cell', colour: 'second' });
}
