import { LIMITS } from '../../../rules/limits.js';
import { prepareBulkInsert, prepareStatement } from '../../db/statements.js';

/** Appends `items` to an alert whose id exists. PostgreSQL sets xmax to 0 only on a new row. */
export const upsertAlerts = prepareBulkInsert(
  'alerts',
  ['id', 'userId', 'type', 'items', 'createdAt'],
  `on conflict (id) do update set items = alerts.items || excluded.items
  returning id, xmax = 0 as "isNew"`,
);

/** A shift alert also counts as read once each version that it reports is seen or superseded. */
export const selectOwnAlerts = prepareStatement(`
  select a.id, a."userId", a.type, a.items, a."createdAt",
    a."isRead" or (a.type = 'shift-changed' and not exists (
      select from jsonb_to_recordset(a.items) as item ("shiftId" uuid, version integer)
      join assignments s using ("shiftId", version)
      where s."userId" = a."userId" and not s."seenByUser")) as "isRead"
  from alerts a
  where a."userId" = :userId
  order by a."createdAt" desc, a.number desc
  limit ${LIMITS.listedAlerts}`);

export const selectDeliverableAlert = prepareStatement(`
  select a.*, u.name as "userName", u.email, o.name as "orgName"
  from alerts a
  join users u on u.id = a."userId" and u.active
  join organisations o on o.id = u."orgId"
  where a.id = :alertId`);
