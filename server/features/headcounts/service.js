import { exceedsCapacity } from '../../../rules/headcounts.js';
import { isAdmin } from '../../../rules/roles.js';
import { getOrgRow } from '../../db/orgScope.js';
import { ApiError } from '../../http/errors.js';
import { isWorkingEvent } from '../events/access.js';
import { hadLeaderRole, wasWorkingEvent } from '../events/pastAccess.js';
import { appendEntries } from '../record/append.js';
import { selectPreviousCountTime, selectRecentHeadcounts } from './queries.js';

const LISTED_HEADCOUNTS_PER_ZONE = 48;

/** Separate from the event's topic, so that a check-in does not invalidate headcount polls. */
export const getHeadcountTopic = (eventId) => `headcounts ${eventId}`;

async function getWorkedEvent(context, eventId) {
  const event = await getOrgRow(context, 'events', eventId);
  if (isAdmin(context.actor) || (await isWorkingEvent(context, eventId))) return event;
  const isWrite = Boolean(context.provenance);
  if (isWrite && (await wasWorkingEvent(context, eventId))) return event;
  throw new ApiError(
    'forbidden',
    'Only this event’s captains, or control, can use its headcounts.',
  );
}

const serialiseHeadcount = (entry) => ({
  id: entry.id,
  eventId: entry.eventId,
  zoneId: entry.subjectId,
  userId: entry.actorId,
  userName: entry.actorName,
  count: entry.detail.count,
  capacity: entry.detail.capacity,
  overCapacity: exceedsCapacity(entry.detail),
  at: entry.occurredAt,
  deviceAt: entry.deviceAt,
  receivedAt: entry.receivedAt,
});

/**
 * `occurredAt`, but never before the same device's previous count of the zone. On a wrong clock it
 * includes the request's latency, which could sort a correction before the count that it corrects.
 */
async function getCountTime({ db, input: { eventId, zoneId }, provenance }) {
  const { occurredAt, deviceId, sequenceNumber } = provenance;
  const bindings = { eventId, zoneId, deviceId, sequenceNumber };
  const [{ previousAt }] = await selectPreviousCountTime(db, bindings);
  return previousAt !== null && previousAt > occurredAt ? previousAt : occurredAt;
}

export async function recordHeadcount(context) {
  if (!(await hadLeaderRole(context))) throw new ApiError('forbidden');
  const { eventId, zoneId, count } = context.input;
  const event = await getWorkedEvent(context, eventId);
  const zone = await getOrgRow(context, 'zones', zoneId);
  const floor = await getOrgRow(context, 'floors', zone.floorId);
  if (floor.venueId !== event.venueId) {
    throw new ApiError('not_found', 'That zone isn’t at this event’s venue.');
  }

  const [entry] = await appendEntries(context, [
    {
      id: context.clientId,
      eventId,
      kind: 'headcount',
      action: 'counted',
      subjectId: zoneId,
      occurredAt: await getCountTime(context),
      detail: { zoneName: zone.name, floorLabel: floor.label, capacity: zone.capacity, count },
    },
  ]);
  context.invalidateTopics([getHeadcountTopic(eventId)]);
  return serialiseHeadcount(entry);
}

export async function listHeadcounts(context) {
  const event = await getWorkedEvent(context, context.params.id);
  const entries = await selectRecentHeadcounts(context.db, {
    eventId: event.id,
    limitPerZone: LISTED_HEADCOUNTS_PER_ZONE,
  });
  return { items: entries.map(serialiseHeadcount) };
}
