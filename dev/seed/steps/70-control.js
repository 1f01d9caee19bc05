import { listOutstandingItems, toRecordedItem } from '../../../rules/readiness.js';
import { HOUR_MS, MINUTE_MS, toIso, toMillis } from '../../../rules/time.js';

/** Signs off shortly after the start, against the record as it stood then. */
async function signOff({ admin, setTime }, event, start) {
  const at = toIso(toMillis(start) + 20 * MINUTE_MS);
  const pastBoard = await admin.ok.get(`/events/${event.id}/board?at=${at}`);
  const { items: rows, itemDetails, concerns } = pastBoard;
  const { posts } = await admin.ok.get(`/events/${event.id}/readiness`);
  const briefedUserIds = rows
    .filter((row, index) => itemDetails[index].briefedAt)
    .map((row) => row.userId);
  setTime(at);
  await admin.ok.postFieldWrite(`/events/${event.id}/sign-offs`, {
    outstanding: listOutstandingItems(rows, { posts, briefedUserIds, concerns }, at).map(
      toRecordedItem,
    ),
    reason: 'Captains are covering the short posts and will brief latecomers on post.',
  });
}

async function addMissingCheckOut({ admin, setTime }, event) {
  const { items: rows } = await admin.ok.get(`/events/${event.id}/board`);
  const { shiftId, userId, end } = rows.find((row) => row.status === 'arrived');
  setTime(toMillis(end) + HOUR_MS);
  await admin.ok.post('/corrections', {
    shiftId,
    userId,
    action: 'left',
    occurredAt: toIso(toMillis(end) + 5 * MINUTE_MS),
    reason: 'Phone battery died. Time taken from the signing-out sheet.',
  });
}

export async function seedEvent(seed, { event, shifts, timing }) {
  if (timing !== 'past') return;
  await signOff(seed, event, shifts[0].start);
  await addMissingCheckOut(seed, event);
}
