import { ADMIN_ROLES, ALL_ROLES } from '../../../rules/roles.js';
import {
  portraitSchema,
  userFilterSchema,
  userPatchSchema,
  userSchema,
} from '../../../rules/schemas/users.js';
import { defineReadRoute, defineWriteRoute } from '../../http/routes.js';
import { FIRST_SIGN_IN_TOPIC } from '../auth/sessions.js';
import { inviteUninvitedUsers, resendInvitation } from './invitations.js';
import { setPortrait } from './portraits.js';
import { inviteUser, listUsers, signOutEverywhere, updateUser } from './service.js';

const roles = ADMIN_ROLES;

export default [
  defineReadRoute(
    'GET /users',
    { roles, schema: userFilterSchema, getTopics: () => [FIRST_SIGN_IN_TOPIC] },
    listUsers,
  ),
  defineWriteRoute('POST /users', { roles, schema: userSchema }, inviteUser),
  defineWriteRoute('PATCH /users/:id', { roles, schema: userPatchSchema }, updateUser),
  defineWriteRoute('POST /users/invite-all', { roles }, inviteUninvitedUsers),
  defineWriteRoute('POST /users/:id/invite', { roles }, resendInvitation),
  defineWriteRoute('POST /users/:id/sign-out', { roles }, signOutEverywhere),
  defineWriteRoute(
    'POST /users/:id/portrait',
    { roles: ALL_ROLES, schema: portraitSchema },
    setPortrait,
  ),
];
