import { isArrival } from '../../../../rules/attendance.js';
import { compareText, indexById } from '../../../../rules/collections.js';
import { describeEntry } from '../../../../rules/entryText.js';
import { isLapsed } from '../../../../rules/licences.js';
import { isMove } from '../../attendance/postPeriods.js';
import { drawHeading, drawParagraph } from '../pdf/document.js';
import { drawTable, toLine } from '../pdf/table.js';
import { describeLicenceItem } from './licenceCells.js';

const LICENCE_SCOPE_TEXT =
  'Licences are recorded at check-in, at a move and at check-out (unless that is on a later day than the shift), and not in between.';
const LICENCE_COLUMNS = { Person: 24, Post: 22, Recorded: 16, Exception: 44 };
const AMENDMENT_COLUMNS = {
  Time: 12,
  Person: 22,
  Post: 20,
  'What happened': 30,
  'Recorded by': 22,
};

function buildExceptionRow(entry, formatTime) {
  const { user, location, licence } = entry.detail;
  const action = isMove(entry) ? 'Moved here' : describeEntry(entry).action;
  return {
    cells: [
      user.name,
      location.postName,
      [formatTime(entry.occurredAt), toLine(!isArrival(entry) && action)],
      licence.items.filter((item) => isLapsed(item.state)).map(describeLicenceItem),
    ],
  };
}

export function drawLicenceExceptions(doc, { licenceExceptions, listEntries, formatTime }) {
  const rows = licenceExceptions
    .toSorted((a, b) => compareText(a.detail.user.name, b.detail.user.name))
    .map((entry) => buildExceptionRow(entry, formatTime));
  const subject = rows.length > 0 ? 'these people' : 'nobody';
  drawHeading(
    doc,
    'Licence exceptions',
    `${LICENCE_SCOPE_TEXT} At those times, ${subject} had a required licence expired, rejected or missing.`,
  );
  drawTable(doc, LICENCE_COLUMNS, rows);

  for (const entry of listEntries('licence_note')) {
    const { actorName, occurredAt, detail } = entry;
    doc.moveDown(0.5);
    drawParagraph(
      doc,
      `A certificate of ${detail.user.name} was later rejected by ${actorName} (${formatTime(occurredAt)}). ${describeEntry(entry).detail}`,
    );
  }
}

export function drawAmendments(doc, { listEntries, formatTime }) {
  const entries = listEntries('attendance', 'refused');
  const entriesById = indexById(entries);

  function buildRow(entry) {
    const { action, detail: reason } = describeEntry(entry);
    const voided = entriesById.get(entry.voidedEntryId);
    const voidedText =
      voided && `Was: ${describeEntry(voided).action}, ${formatTime(voided.occurredAt)}`;
    return {
      cells: [
        formatTime(entry.occurredAt),
        entry.detail.user.name,
        entry.detail.location.postName,
        [action, voided && { text: voidedText, colour: 'second' }],
        [entry.actorName, { text: `Received ${formatTime(entry.receivedAt)}`, colour: 'second' }],
      ],
      notes: reason && `Reason: ${reason}`,
    };
  }

  const rows = entries
    .filter(
      ({ kind, flags, voidedEntryId }) =>
        kind === 'refused' || voidedEntryId || flags.includes('correction'),
    )
    .map(buildRow);
  drawHeading(doc, 'Corrections and refused actions', rows.length === 0 && 'There were none.');
  drawTable(doc, AMENDMENT_COLUMNS, rows);
}
