import { describeEntry } from '../../../rules/entryText.js';
import { ALTERED_RECORD_WARNING, END_OF_EXPORT } from '../../../rules/exports.js';
import { OUTCOME_LABELS } from '../../../rules/hours.js';
import { LICENCE_LABELS } from '../../../rules/licences.js';
import { ROLE_LABELS } from '../../../rules/roles.js';
import { formatDateWithYear } from '../../../rules/time.js';
import { formatCsvTime } from '../exports/csv.js';
import {
  describeLateness,
  describeMethod,
  formatLicenceNumber,
  formatReference,
  listEntryNotes,
} from '../record/labels.js';

// Every cell of an entry's row comes from that entry alone, so the row is the same in every export.

export const EVIDENCE_HEADINGS = {
  time: 'Time (UK)',
  category: 'Category',
  action: 'What happened',
  person: 'Person',
  role: 'Role',
  tabardNumber: 'Tabard number',
  post: 'Post',
  zone: 'Zone',
  floor: 'Floor',
  team: 'Team',
  shiftStart: 'Shift start',
  shiftEnd: 'Shift end',
  detail: 'Details',
  licenceState: 'Licence state',
  licenceType: 'Licence type',
  licenceNumber: 'Licence number',
  licenceExpiry: 'Licence expiry',
  licenceChecked: 'Licence checked by control',
  recordedBy: 'Recorded by',
  method: 'How',
  notes: 'Notes',
  pin: 'Pin on plan',
  lat: 'GPS latitude',
  lng: 'GPS longitude',
  files: 'Attached files',
  deviceTime: 'Device time',
  receivedTime: 'Received time',
  reference: 'Reference',
  ordinal: 'Entry number',
};

const formatPercent = (fraction) => `${Math.round(fraction * 1000) / 10}%`;
const formatPin = ({ x, y }) => `${formatPercent(x)} from left, ${formatPercent(y)} from top`;

const joinValues = (values) => values.filter(Boolean).join('; ');
const describePhoto = ({ photoFileId }) => photoFileId && `Photo ${photoFileId}`;

/** One value per required licence type, in the same order in each licence column. */
const joinCertificates = (licence, getValue) =>
  licence?.items.map((item) => (item.certificateId ? getValue(item) : 'None held')).join('; ');

function describeFiles({ concern, results, fileId }) {
  if (fileId) return `Briefing PDF ${fileId}`;
  if (concern)
    return joinValues([describePhoto(concern), concern.planFileId && `Plan ${concern.planFileId}`]);
  return results && joinValues(results.map(describePhoto));
}

/** `ordinal` and `voidedOrdinal` are the positions in the record of `entry` and the one it voids. */
export function buildEntryRow(entry, ordinal, voidedOrdinal) {
  const { kind, detail } = entry;
  const { user, location, team, licence, concern } = detail;
  const description = describeEntry(entry);
  const referenceId = entry.subjectId ?? entry.shiftId;
  return {
    time: formatCsvTime(entry.occurredAt),
    category: description.category,
    action: description.action,
    person: user?.name ?? concern?.reporterName ?? detail.before?.user?.name,
    role: user && ROLE_LABELS[user.role],
    tabardNumber: user?.tabardNumber,
    post: location?.postName ?? concern?.postName,
    zone: location?.zoneName ?? detail.zoneName,
    floor: location?.floorLabel ?? concern?.floorLabel ?? detail.floorLabel,
    team: team?.name,
    shiftStart: formatCsvTime(detail.start),
    shiftEnd: formatCsvTime(detail.end),
    detail: description.detail,
    licenceState: licence && LICENCE_LABELS[licence.state],
    licenceType: licence?.items.map((item) => item.typeName).join('; '),
    licenceNumber: joinCertificates(licence, (item) => formatLicenceNumber(item.number)),
    licenceExpiry: joinCertificates(licence, (item) => item.expiresOn ?? 'Never expires'),
    licenceChecked: joinCertificates(licence, (item) => (item.checked ? 'Yes' : 'No')),
    recordedBy: entry.actorName,
    method: kind === 'attendance' || kind === 'refused' ? describeMethod(entry) : null,
    notes: joinValues([
      voidedOrdinal && `Replaces entry ${voidedOrdinal}`,
      kind === 'attendance' && describeLateness(entry, detail),
      ...listEntryNotes(entry),
    ]),
    pin: concern && formatPin(concern),
    lat: entry.lat,
    lng: entry.lng,
    files: describeFiles(detail),
    deviceTime: formatCsvTime(entry.deviceAt),
    receivedTime: formatCsvTime(entry.receivedAt),
    reference: referenceId && formatReference(referenceId),
    ordinal,
  };
}

/** `booking` is the shift entry that was in force when the shift ended. */
export const buildNeverArrivedRow = (booking) => ({
  ...buildEntryRow(booking, null),
  time: formatCsvTime(booking.detail.end),
  category: 'Attendance',
  action: OUTCOME_LABELS.never_arrived,
  detail: 'The shift ended with no arrival on record.',
  recordedBy: null,
  receivedTime: null,
});

export const buildEndRow = ({ actor, now }, event, seal) => ({
  time: formatCsvTime(now),
  category: 'Export',
  action: END_OF_EXPORT,
  detail: `${event.name}, ${formatDateWithYear(event.date)}. Entries: ${seal.entryCount}. Seal: ${seal.sha256}`,
  recordedBy: actor.name,
  notes: seal.matchesEarlierSeals ? null : ALTERED_RECORD_WARNING,
});
