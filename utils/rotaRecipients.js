import { compareByName, groupBy } from '../rules/collections';
import { toMillis } from '../rules/time';
import { describeSlot, getAssigneeName } from './rotaRows';

const BOOKED_PREFIX = 'Booked on';

/** Returns one `{ id, name, phone, lines, hasChange }` per person, sorted by name. */
const groupByRecipient = (messages, rota) =>
  [...groupBy(messages, (message) => message.userId)]
    .map(([userId, userMessages]) => ({
      id: userId,
      name: getAssigneeName({ userId }, rota),
      phone: rota.peopleById.get(userId)?.phone,
      lines: userMessages
        .sort((a, b) => a.isNewBooking - b.isNewBooking)
        .map((message) => message.text),
      hasChange: userMessages.some((message) => !message.isNewBooking),
    }))
    .sort(compareByName);

const createMessage = (prefix, shift, rota) => ({
  userId: shift.userId,
  isNewBooking: prefix === BOOKED_PREFIX,
  text: `${prefix} ${describeSlot(shift, rota)}`,
});

function listSaveMessages(row, rota) {
  const { stored } = row;
  const previousUserId = stored && !stored.cancelled ? stored.userId : null;
  const nextUserId = row.cancelled ? null : row.userId;
  if (nextUserId && nextUserId === previousUserId) {
    const prefix = stored.teamId === row.teamId ? 'Changed to' : `Changed to team ${row.teamName},`;
    return [createMessage(prefix, row, rota)];
  }
  return [
    previousUserId && createMessage(row.cancelled ? 'Cancelled:' : 'Taken off', stored, rota),
    nextUserId && createMessage(BOOKED_PREFIX, row, rota),
  ].filter(Boolean);
}

/** The people whom saving `stagedRows` will alert. */
export function listSaveRecipients(stagedRows, rota) {
  const messages = stagedRows.flatMap((row) => listSaveMessages(row, rota));
  return groupByRecipient(messages, rota);
}

function getUnseenPrefix(shift) {
  if (shift.cancelled) return 'Cancelled:';
  return shift.previous ? 'Changed to' : BOOKED_PREFIX;
}

export const isUnseen = (shift) => Boolean(shift.userId) && !shift.seenByUser && !shift.isPending;

/** The people with an unseen booking, change or removal on a shift that has not ended. */
export function listUnseenRecipients({ storedShifts, removals }, rota, now) {
  const isUpcoming = (shift) => toMillis(shift.end) > now;
  const messages = [
    ...removals.filter(isUpcoming).map((removal) => createMessage('Taken off', removal, rota)),
    ...storedShifts
      .filter((shift) => isUnseen(shift) && isUpcoming(shift))
      .map((shift) => createMessage(getUnseenPrefix(shift), shift, rota)),
  ];
  return groupByRecipient(messages, rota);
}
