import { formatDate } from '../../../rules/time.js';
import { createFieldError } from '../../http/errors.js';
import { lockOrganisation } from '../organisations/lock.js';
import { selectNextEventUsing } from './queries.js';

/** Rejects a PATCH that archives a venue, floor, zone, post or team that an unfinished shift uses. */
export async function assertArchivable(context) {
  const { db, actor, now, params, input } = context;
  if (!input.archived) return;
  await lockOrganisation(context);
  const [event] = await selectNextEventUsing(db, { orgId: actor.orgId, id: params.id, now });
  if (event) {
    const message = `${event.name} on ${formatDate(event.date)} still has shifts that use this. Move or cancel them on the rota first.`;
    throw createFieldError('archived', message, 'rule_violation');
  }
}
