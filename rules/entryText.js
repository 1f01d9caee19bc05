import { ACTION_LABELS } from './attendance.js';
import { exceedsCapacity } from './headcounts.js';
import { formatNumber } from './schemas/fields.js';
import { formatShiftTimes } from './shiftText.js';
import { formatDateWithYear, formatInterval } from './time.js';

const REFUSED_ACTION_LABELS = { check_in: 'Check-in refused', check_out: 'Check-out refused' };
const CORRECTED_ACTION_LABELS = {
  check_in: 'Arrival time',
  arrived: 'Arrival time',
  check_out: 'Departure time',
  left: 'Departure time',
  stood_down: 'Stand-down time',
};
export const CONCERN_SOURCE_LABELS = {
  radio: 'Came in by radio',
  pre_check: 'Raised by a pre-check',
};

const endSentence = (text) => (/[.!?]$/.test(text) ? text : `${text}.`);
const joinSentences = (...sentences) => sentences.filter(Boolean).map(endSentence).join(' ');

function describeEventChange({ name, date, before }) {
  const current = `${name}, ${formatDateWithYear(date)}`;
  const previous = before && `${before.name}, ${formatDateWithYear(before.date)}`;
  return joinSentences(current, previous && previous !== current && `Was ${previous}`);
}

function describeShiftChange(shift) {
  const { before } = shift;
  if (!before) return joinSentences(formatShiftTimes(shift));
  const haveTimesChanged = before.start !== shift.start || before.end !== shift.end;
  return joinSentences(
    formatShiftTimes(shift),
    before.user && before.userId !== shift.userId && `Was held by ${before.user.name}`,
    before.location.postId !== shift.location.postId && `Was at ${before.location.postName}`,
    before.team.id !== shift.team.id && `Was in team ${before.team.name}`,
    haveTimesChanged && `Was ${formatShiftTimes(before)}`,
  );
}

const describeAbsence = (absence) =>
  joinSentences(`Shift ${formatInterval(absence)}`, absence.reason);

const describeLicenceNote = ({ typeName, number, note }) =>
  joinSentences(number ? `${typeName} no. ${number}` : typeName, note);

const describeBriefing = ({ teams, attendeeCount }) =>
  joinSentences(
    `Teams: ${teams.map((team) => team.name).join(', ')}`,
    `${formatNumber(attendeeCount)} attended`,
  );

const describeCheckResult = ({ text, result, note }) =>
  note ? `${text}: ${result} (${note})` : `${text}: ${result}`;

function describeConcern({ concern, note }, action) {
  const summary = `${concern.category}: ${concern.description}`;
  if (action !== 'reported') return joinSentences(summary, note && `Note: ${note}`);
  return joinSentences(concern.urgent && 'Urgent', summary, CONCERN_SOURCE_LABELS[concern.source]);
}

const describeHeadcount = ({ zoneName, count, capacity }) =>
  joinSentences(
    `${formatNumber(count)} in ${zoneName}`,
    `Capacity ${formatNumber(capacity)}`,
    exceedsCapacity({ count, capacity }) && 'Over capacity',
  );

function describeSignOff({ reason, outstanding }) {
  const itemsText = outstanding.map((item) => endSentence(item.text)).join(' ');
  return joinSentences(
    reason && `Reason: ${reason}`,
    itemsText ? `Outstanding: ${itemsText}` : 'Nothing outstanding',
  );
}

const describeReason = ({ reason }) => reason ?? '';

const ENTRY_KINDS = {
  event: {
    category: 'Event',
    actionLabels: {
      renamed: 'Event renamed',
      postponed: 'Event date changed',
      cancelled: 'Event cancelled',
      reinstated: 'Event reinstated',
    },
    describeDetail: describeEventChange,
  },
  shift: {
    category: 'Rota',
    actionLabels: {
      opened: 'Open shift added',
      booked: 'Shift booked',
      changed: 'Shift changed',
      reassigned: 'Shift reassigned',
      unassigned: 'Taken off shift',
      cancelled: 'Shift cancelled',
    },
    describeDetail: describeShiftChange,
  },
  absence: {
    category: 'Rota',
    actionLabels: { reported: 'Said they can’t make it', withdrawn: 'Can make it after all' },
    describeDetail: describeAbsence,
  },
  attendance: {
    category: 'Attendance',
    actionLabels: ACTION_LABELS,
    describeDetail: describeReason,
  },
  refused: {
    category: 'Attendance',
    actionLabels: REFUSED_ACTION_LABELS,
    describeDetail: describeReason,
  },
  licence_note: {
    category: 'Licence',
    actionLabels: { rejected: 'Certificate rejected' },
    describeDetail: describeLicenceNote,
  },
  briefing: {
    category: 'Briefing',
    actionLabels: { held: 'Briefing held' },
    describeDetail: describeBriefing,
  },
  briefed: {
    category: 'Briefing',
    actionLabels: { attended: 'Attended briefing' },
    describeDetail: () => '',
  },
  pre_check: {
    category: 'Pre-check',
    actionLabels: { submitted: 'Pre-check done' },
    describeDetail: ({ results }) => results.map(describeCheckResult).join('; '),
  },
  concern: {
    category: 'Concern',
    actionLabels: {
      reported: 'Concern reported',
      acknowledged: 'Concern acknowledged',
      resolved: 'Concern resolved',
      withdrawn: 'Concern withdrawn',
    },
    describeDetail: describeConcern,
  },
  headcount: {
    category: 'Headcount',
    actionLabels: { counted: 'Headcount taken' },
    describeDetail: describeHeadcount,
  },
  sign_off: {
    category: 'Sign-off',
    actionLabels: { signed: 'Signed off to open' },
    describeDetail: describeSignOff,
  },
};

function getActionLabel({ kind, action, flags, voidedEntryId }) {
  if (!flags.includes('correction') || action === 'undo') {
    return ENTRY_KINDS[kind].actionLabels[action];
  }
  return `${CORRECTED_ACTION_LABELS[action]} ${voidedEntryId ? 'corrected' : 'added'}`;
}

/**
 * Returns user-facing `{ category, action, detail }` for a row of `entries` (docs/record.md).
 * `detail` may be empty. It omits the entry's person, post, author and time.
 */
export function describeEntry(entry) {
  const { category, describeDetail } = ENTRY_KINDS[entry.kind];
  return {
    category,
    action: getActionLabel(entry),
    detail: describeDetail(entry.detail, entry.action),
  };
}
