import { randomUUID } from 'node:crypto';
import { toIso } from '../../../rules/time.js';
import { raiseExpiryReminders } from '../../features/certificates/reminders.js';
import { commitWrite } from '../../http/transaction.js';

export const name = 'send_expiry_reminders';
export const schedule = '0 8 * * *';

export async function runTask(payload, services) {
  const { db, getTime } = services;
  const now = toIso(getTime());
  for (const orgId of await db('organisations').pluck('id')) {
    const context = { services, db, now, actor: { orgId }, clientId: randomUUID() };
    await commitWrite(context, { topics: [] }, raiseExpiryReminders);
  }
}
