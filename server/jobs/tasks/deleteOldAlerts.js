import { DAY_MS, toIso } from '../../../rules/time.js';

// Alerts are notifications, not evidence. The event record keeps every change permanently.
const RETENTION_MS = 90 * DAY_MS;

export const name = 'delete_old_alerts';
export const schedule = '30 3 * * *';

export async function runTask(payload, { db, getTime }) {
  await db('alerts')
    .where('createdAt', '<', toIso(getTime() - RETENTION_MS))
    .delete();
}
