import { compareText, indexById } from '../../../../rules/collections.js';
import { describeEntry } from '../../../../rules/entryText.js';
import { isLapsed } from '../../../../rules/licences.js';
import { drawHeading, drawParagraph } from '../pdf/document.js';
import { drawTable } from '../pdf/table.js';
import { describeLicenceItem } from './staffing.js';

const LICENCE_COLUMNS = { Person: 24, Post: 22, Arrived: 12, Exception: 48 };
const AMENDMENT_COLUMNS = {
  Time: 12,
  Person: 22,
  Post: 20,
  'What happened': 30,
  'Recorded by': 22,
};

export function drawLicenceExceptions(doc, { arrivals, listEntries, formatTime }) {
  const rows = arrivals
    .filter(({ licence }) => isLapsed(licence.state))
    .sort((a, b) => compareText(a.user.name, b.user.name))
    .map(({ user, location, arrival, licence }) => ({
      cells: [
        user.name,
        location.postName,
        formatTime(arrival.occurredAt),
        licence.items.filter((item) => isLapsed(item.state)).map(describeLicenceItem),
      ],
    }));
  const subject = rows.length > 0 ? 'These people' : 'Nobody';
  drawHeading(
    doc,
    'Licence exceptions',
    `${subject} arrived with a required licence expired, rejected or missing.`,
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
