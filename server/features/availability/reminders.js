import {
  formatDate,
  getLondonDate,
  getLondonTime,
  HOUR_MS,
  toMillis,
} from '../../../rules/time.js';
import { queryOrgRows } from '../../db/orgScope.js';
import { ApiError } from '../../http/errors.js';
import { raiseAlerts } from '../alerts/service.js';
import { getOpenEvent, getRemindedAt } from './service.js';

// Stops two admins, or two queued taps, from sending everyone the same reminder twice.
const MIN_REMINDER_INTERVAL_MS = HOUR_MS;

async function assertReminderAllowed({ db, now }, event) {
  if (event.date < getLondonDate(now)) {
    throw new ApiError('rule_violation', `${event.name} has already taken place.`);
  }
  const remindedAt = await getRemindedAt(db, event.id);
  if (remindedAt && toMillis(now) - toMillis(remindedAt) < MIN_REMINDER_INTERVAL_MS) {
    const message = `A reminder went out at ${getLondonTime(remindedAt)}. Leave an hour between reminders.`;
    throw new ApiError('rule_violation', message);
  }
}

/** Alerts each active steward and captain who has not answered for the event. */
export async function sendAvailabilityReminders(context) {
  const { db, now, params } = context;
  const event = await getOpenEvent(context, params.id);
  await assertReminderAllowed(context, event);

  const eventId = event.id;
  const userIds = await queryOrgRows(context, 'users')
    .where({ active: true })
    .whereNot({ role: 'admin' })
    .whereNotIn('id', db('availability').where({ eventId }).select('userId'))
    .pluck('id');
  const items = userIds.map((userId) => ({
    userId,
    title: `Can you work ${event.name}?`,
    text: `Control is building the rota for ${formatDate(event.date)}. Please say whether you are available.`,
  }));
  await raiseAlerts(context, 'availability-requested', items);

  const reminder = { eventId, remindedAt: now };
  await db('availability_reminders').insert(reminder).onConflict('eventId').merge();
  context.invalidateTopics([eventId]);
  return { ...reminder, remindedCount: userIds.length };
}
