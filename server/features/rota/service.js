import { groupBy, indexById } from '../../../rules/collections.js';
import { getOrgRow, queryOrgRows } from '../../db/orgScope.js';
import { ApiError } from '../../http/errors.js';
import { raiseAlerts } from '../alerts/service.js';
import { lockOrganisation } from '../organisations/lock.js';
import { appendEntries } from '../record/append.js';
import { buildAlertItems } from './alertItems.js';
import { buildShiftChanges, hasShiftChanged } from './changes.js';
import { buildShiftEntry } from './entries.js';
import { loadRotaLookups } from './lookups.js';
import { deleteRestoredAssignments, upsertFormerAssignments, upsertShifts } from './queries.js';
import { assertNoOverlaps, assertShiftValid } from './validation.js';

export async function getRota(context) {
  const event = await getOrgRow(context, 'events', context.params.id);
  const items = await context.db('shifts').where({ eventId: event.id }).orderBy(['start', 'id']);
  return { items };
}

const buildFormerAssignments = (changes) =>
  changes
    .filter(({ before, after }) => before?.userId && before.userId !== after.userId)
    .map(({ before, after }) => ({
      ...before,
      shiftId: before.id,
      version: after.version,
      updatedAt: after.updatedAt,
      seenByUser: before.cancelled && before.seenByUser,
    }));

/**
 * The only write path for shifts. Each of `requestedShifts` is a complete shift, with the
 * `version` that was read if it already exists. Returns the stored shifts, including any created
 * by a handover.
 */
export async function saveShifts(context, event, requestedShifts) {
  const { db, now } = context;
  await lockOrganisation(context);
  const shiftIds = requestedShifts.map((shift) => shift.id);
  const storedShifts = await db('shifts').whereRaw('id = any(?)', [shiftIds]);
  if (storedShifts.some((shift) => shift.eventId !== event.id)) {
    throw new ApiError('not_found', 'That shift isn’t part of this event.');
  }

  const storedById = indexById(storedShifts);
  const lookups = await loadRotaLookups(context, event, [...storedShifts, ...requestedShifts]);
  const changes = requestedShifts.flatMap((requested) => {
    const stored = storedById.get(requested.id);
    if (!hasShiftChanged(stored, requested)) return [];
    assertShiftValid(stored, requested, lookups);
    return buildShiftChanges(stored, requested, lookups, now);
  });

  const changedShifts = changes.map((change) => change.after);
  await assertNoOverlaps(context, changedShifts, lookups);
  await upsertShifts(db, changedShifts);
  await upsertFormerAssignments(db, buildFormerAssignments(changes));
  await deleteRestoredAssignments(db, { eventId: event.id });
  const entries = changes.map((change) => buildShiftEntry(change, lookups));
  await appendEntries(context, entries);
  const alertItems = changes.flatMap((change) => buildAlertItems(change, lookups));
  await raiseAlerts(context, 'shift-changed', alertItems);
  for (const { before } of changes) context.invalidateTopics(['rota', before?.userId]);

  const resultById = new Map(shiftIds.map((id) => [id, storedById.get(id)]));
  for (const shift of changedShifts) resultById.set(shift.id, shift);
  return [...resultById.values()];
}

export async function saveRota(context) {
  await lockOrganisation(context);
  const event = await getOrgRow(context, 'events', context.params.id);
  return { items: await saveShifts(context, event, context.input.shifts) };
}

export async function unassignFutureShifts(context, userId) {
  const shifts = await queryOrgRows(context, 'shifts')
    .where({ userId, cancelled: false })
    .where('start', '>', context.now);
  for (const [eventId, eventShifts] of groupBy(shifts, (shift) => shift.eventId)) {
    const openSlots = eventShifts.map((shift) => ({ ...shift, userId: null }));
    await saveShifts(context, await getOrgRow(context, 'events', eventId), openSlots);
  }
}
