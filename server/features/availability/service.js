import { availabilitySchema } from '../../../rules/schemas/availability.js';
import { formatDate, getLondonDate } from '../../../rules/time.js';
import { getOrgRow } from '../../db/orgScope.js';
import { ApiError } from '../../http/errors.js';
import { parseInput } from '../../http/validate.js';
import { ANSWER_COLUMNS, selectOwnAvailability, upsertAnswers } from './queries.js';

export async function listOwnAvailability({ db, actor, now }) {
  const bindings = { userId: actor.id, orgId: actor.orgId, today: getLondonDate(now) };
  return { items: await selectOwnAvailability(db, bindings) };
}

export async function getRemindedAt(db, eventId) {
  const reminder = await db('availability_reminders').where({ eventId }).first();
  return reminder?.remindedAt ?? null;
}

export async function listEventAvailability(context) {
  const event = await getOrgRow(context, 'events', context.params.id);
  const items = await context
    .db('availability')
    .where({ eventId: event.id })
    .select('userId', 'state', 'from', 'to', 'note');
  return { items, remindedAt: await getRemindedAt(context.db, event.id) };
}

/** Returns the event, row-locked, or throws if it no longer accepts answers. */
export async function getOpenEvent(context, eventId) {
  const event = await getOrgRow(context, 'events', eventId, { lock: true });
  if (event.cancelled || event.archived) {
    throw new ApiError('rule_violation', `${event.name} is no longer going ahead.`);
  }
  if (event.rotaLocked) {
    throw new ApiError(
      'rota_locked',
      `The rota for ${event.name} is locked, so availability can’t be changed.`,
    );
  }
  return event;
}

export async function saveAvailability(context) {
  const { db, actor, input, clientId, provenance } = context;
  const event = await getOpenEvent(context, input.eventId);
  if (input.date && input.date !== event.date) {
    const message = `${event.name} has moved to ${formatDate(event.date)}. Answer again for the new date.`;
    throw new ApiError('rule_violation', message);
  }

  // The times can be checked against the clock change only once the date is known.
  if (!input.date) parseInput(availabilitySchema, { ...input, date: event.date });
  const key = { eventId: event.id, userId: actor.id };
  const { occurredAt: answeredAt, deviceId, sequenceNumber } = provenance;
  await upsertAnswers(db, [
    { ...input, ...key, id: clientId, orgId: actor.orgId, answeredAt, deviceId, sequenceNumber },
  ]);
  context.invalidateTopics([event.id]);
  return db('availability').where(key).first(ANSWER_COLUMNS);
}

/** Call when an event's date changes, because each answer was given for the previous date. */
export const clearAvailability = ({ db }, eventId) =>
  db('availability').where({ eventId }).delete();
