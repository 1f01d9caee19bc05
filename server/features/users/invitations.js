import { getOrgRow, queryOrgRows } from '../../db/orgScope.js';
import { ApiError } from '../../http/errors.js';
import { enqueueMail } from '../../jobs/enqueue.js';
import { lockOrganisation } from '../organisations/lock.js';
import { serialiseUser } from './serialise.js';

export async function sendInvitations(context, users) {
  const organisation = await context.db('organisations').where({ id: context.actor.orgId }).first();
  const { publicUrl } = context.services.settings;
  const messages = users.map(({ name, email }) => ({
    to: email,
    subject: `${organisation.name} has invited you to Tabard`,
    text: [
      `Hello ${name},`,
      `${organisation.name} uses Tabard for shifts, check-in and safety reports.`,
      `Open ${publicUrl} and sign in as ${email}. There is no password: we e-mail you a code.`,
      'On a phone, choose Add to Home Screen in the browser’s menu, so that Tabard is to hand when there is no signal.',
      `If you have been given the Tabard phone app and it asks for a server, enter ${publicUrl}`,
    ].join('\n\n'),
  }));
  await enqueueMail(context, messages);
  await context
    .db('users')
    .whereRaw('id = any(?)', [users.map((user) => user.id)])
    .update({ invitedAt: context.now });
}

export async function resendInvitation(context) {
  const user = await getOrgRow(context, 'users', context.params.id);
  if (!user.active) throw new ApiError('rule_violation', 'Reactivate this account first.');
  await sendInvitations(context, [user]);
  return serialiseUser({ ...user, invitedAt: context.now });
}

export async function inviteUninvitedUsers(context) {
  await lockOrganisation(context);
  const users = await queryOrgRows(context, 'users')
    .where({ active: true, invitedAt: null, firstSignInAt: null })
    .select('id', 'name', 'email');
  await sendInvitations(context, users);
  return { invited: users.length };
}
