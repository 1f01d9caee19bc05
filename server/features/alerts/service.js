import { groupBy } from '../../../rules/collections.js';
import { deriveUuid } from '../../hashing.js';
import { enqueueJobs, HIGH_PRIORITY } from '../../jobs/enqueue.js';
import { selectOwnAlerts, upsertAlerts } from './queries.js';
import { serialiseAlert } from './serialise.js';

/**
 * Stores, e-mails and pushes `items`, each `{ userId, title, text, shiftId, version }`. All items
 * of one `type` for one user in one write form a single alert, however many calls add them.
 */
export async function raiseAlerts(context, type, items) {
  const { db, now, clientId, services } = context;
  const alerts = [...groupBy(items, (item) => item.userId)].map(([userId, userItems]) => ({
    id: deriveUuid(clientId, type, userId),
    userId,
    type,
    items: userItems,
    createdAt: now,
  }));
  const storedAlerts = await upsertAlerts(db, alerts);
  context.invalidateTopics(alerts.map((alert) => alert.userId));

  const payloads = storedAlerts.filter(({ isNew }) => isNew).map(({ id }) => ({ alertId: id }));
  await enqueueJobs(context, 'mail_alert', payloads);
  if (services.pushChannel) await enqueueJobs(context, 'push_alert', payloads, HIGH_PRIORITY);
}

export async function listOwnAlerts({ db, actor }) {
  const alerts = await selectOwnAlerts(db, { userId: actor.id });
  return { items: alerts.map(serialiseAlert) };
}

export async function markAlertsRead({ db, actor, input }) {
  const readCount = await db('alerts')
    .where({ userId: actor.id })
    .whereIn('id', input.alertIds)
    .update({ isRead: true });
  return { readCount };
}
