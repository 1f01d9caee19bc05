import { groupBy } from '../../../../rules/collections.js';
import { CONCERN_SOURCE_LABELS, describeEntry } from '../../../../rules/entryText.js';
import { formatReference, listEntryNotes } from '../../record/labels.js';
import {
  CONTENT_WIDTH,
  drawHeading,
  drawParagraph,
  drawRule,
  ensureSpace,
  MARGIN,
} from '../pdf/document.js';
import { drawImage, drawImagePlaceholder, drawPinnedPlan } from '../pdf/images.js';

const CLOSING_ACTIONS = ['resolved', 'withdrawn'];
const SPACING = 10;
const IMAGE_HEIGHT = 205;
const PLAN_WIDTH = 280;
const PHOTO_WIDTH = CONTENT_WIDTH - PLAN_WIDTH - SPACING;
// Keeps the text of a typical concern on the same page as its images.
const MIN_CONCERN_HEIGHT = IMAGE_HEIGHT + 120;
const HEADING_HEIGHT = 45;

const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

/** Each concern's `report` entry and its `history` of entries, in the order reported. */
export function listConcerns({ listEntries }) {
  const entriesByConcern = groupBy(listEntries('concern'), (entry) => entry.subjectId);
  return [...entriesByConcern.values()].map((history) => ({
    history,
    report: history.find(({ action }) => action === 'reported'),
    isClosed: history.some(({ action }) => CLOSING_ACTIONS.includes(action)),
  }));
}

function describeStep(entry, formatTime) {
  const { occurredAt, actorName, detail } = entry;
  return joinParts(
    formatTime(occurredAt),
    `${describeEntry(entry).action} by ${actorName}${detail.note ? `: ${detail.note}` : ''}`,
    ...listEntryNotes(entry),
  );
}

function drawConcernText(doc, { report, history, isClosed }, position, formatTime) {
  const { subjectId, actorName, lat, lng, detail } = report;
  const { category, urgent, description, source, reporterName, floorLabel, postName } =
    detail.concern;
  const title = joinParts(
    `${position}. ${category}`,
    urgent && 'Urgent',
    !isClosed && 'Unresolved',
  );
  const facts = joinParts(
    floorLabel,
    postName,
    lat !== null && `GPS ${lat.toFixed(5)}, ${lng.toFixed(5)}`,
    CONCERN_SOURCE_LABELS[source],
    reporterName && reporterName !== actorName && `From ${reporterName}`,
    `Reference ${formatReference(subjectId)}`,
  );
  drawParagraph(doc, title, {
    variant: 'bodyStrong',
    colour: isClosed ? 'strong' : 'danger',
    spaceAfter: 1,
  });
  drawParagraph(doc, facts, { variant: 'cell', colour: 'second' });
  drawParagraph(doc, description);
  const steps = history.map((entry) => describeStep(entry, formatTime));
  drawParagraph(doc, steps.join('\n'), { variant: 'cell', spaceAfter: SPACING });
}

async function drawConcernImages(doc, concern, loadImage) {
  const plan = await loadImage(concern.planFileId);
  const photo = await loadImage(concern.photoFileId);
  ensureSpace(doc, IMAGE_HEIGHT);
  const planBox = { x: MARGIN, y: doc.y, width: PLAN_WIDTH, height: IMAGE_HEIGHT };
  const photoBox = { ...planBox, x: MARGIN + PLAN_WIDTH + SPACING, width: PHOTO_WIDTH };

  drawPinnedPlan(doc, plan, concern, planBox);
  if (photo) drawImage(doc, photo, photoBox);
  else if (concern.photoFileId)
    drawImagePlaceholder(doc, 'The photo had not arrived, or is damaged.', photoBox);
  doc.y = planBox.y + IMAGE_HEIGHT + SPACING;
}

export async function drawConcerns(doc, report) {
  const concerns = listConcerns(report);
  if (concerns.length === 0) {
    drawHeading(doc, 'Concerns', 'No concern was reported.');
    return;
  }

  const description = 'The red mark on each plan is where the concern was pinned.';
  drawHeading(doc, 'Concerns', description, HEADING_HEIGHT + MIN_CONCERN_HEIGHT);
  for (const [index, concern] of concerns.entries()) {
    ensureSpace(doc, MIN_CONCERN_HEIGHT);
    drawRule(doc);
    doc.y += SPACING;
    drawConcernText(doc, concern, index + 1, report.formatTime);
    await drawConcernImages(doc, concern.report.detail.concern, report.loadImage);
  }
}
