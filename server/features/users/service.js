import { compareByName } from '../../../rules/collections.js';
import { selectScope } from '../../../rules/listScopes.js';
import { isAdmin } from '../../../rules/roles.js';
import { getUserSearchFields } from '../../../rules/search.js';
import { getOrgRow, insertOrgRow, queryOrgRows, updateOrgRow } from '../../db/orgScope.js';
import { ApiError, createFieldError } from '../../http/errors.js';
import { revokeUserSessions } from '../auth/sessions.js';
import { deleteUserFeed } from '../calendar/service.js';
import { lockOrganisation } from '../organisations/lock.js';
import { deleteUserPasskeys } from '../passkeys/service.js';
import { unassignFutureShifts } from '../rota/service.js';
import { sendInvitations } from './invitations.js';
import { serialiseUser } from './serialise.js';

const isActiveAdmin = (user) => user.active && isAdmin(user);

async function assertEmailUnused(context, email) {
  const existingUser = await queryOrgRows(context, 'users').where({ email }).first();
  if (existingUser) {
    const message = `${existingUser.name} already has this e-mail address.`;
    throw createFieldError('email', message, 'already_exists');
  }
}

export async function assertActiveAdminExists(context) {
  const admin = await queryOrgRows(context, 'users').where({ role: 'admin', active: true }).first();
  if (!admin) throw new ApiError('last_admin');
}

const getUser = async (context, id) => serialiseUser(await getOrgRow(context, 'users', id));

export async function listUsers(context) {
  const { input } = context;
  const query = queryOrgRows(context, 'users');
  if (input.id) query.where({ id: input.id });
  if (input.role) query.where({ role: input.role });
  return selectScope((await query.orderBy('id')).map(serialiseUser).sort(compareByName), input, {
    isCurrent: (user) => user.active,
    getSearchFields: getUserSearchFields,
  });
}

export async function inviteUser(context) {
  await lockOrganisation(context);
  await assertEmailUnused(context, context.input.email);
  const user = await insertOrgRow(context, 'users', context.input);
  if (user.active) await sendInvitations(context, [user]);
  return getUser(context, user.id);
}

export async function updateUser(context) {
  const { input, params } = context;
  await lockOrganisation(context);
  const previousUser = await getOrgRow(context, 'users', params.id);
  const hasNewEmail = input.email && input.email !== previousUser.email;
  if (hasNewEmail) await assertEmailUnused(context, input.email);
  const user = await updateOrgRow(context, 'users', params.id, input);

  if (isActiveAdmin(previousUser) && !isActiveAdmin(user)) await assertActiveAdminExists(context);
  if (previousUser.active && !user.active) {
    await revokeUserSessions(context, user.id);
    await deleteUserFeed(context, user.id);
    await unassignFutureShifts(context, user.id);
  }
  if (hasNewEmail && user.active) await sendInvitations(context, [user]);
  return getUser(context, user.id);
}

/** Also revokes the passkeys and calendar address, which a signed-in device could have created. */
export async function signOutEverywhere(context) {
  const user = await getUser(context, context.params.id);
  await revokeUserSessions(context, user.id);
  await deleteUserPasskeys(context, user.id);
  await deleteUserFeed(context, user.id);
  return user;
}
