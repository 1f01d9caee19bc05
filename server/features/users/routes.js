import { ADMIN_ROLES } from '../../../rules/roles.js';
import { userPatchSchema, userSchema } from '../../../rules/schemas/users.js';
import { defineReadRoute, defineWriteRoute } from '../../http/routes.js';
import { inviteUser, listUsers, updateUser } from './service.js';

export default [
  defineReadRoute('GET /users', { roles: ADMIN_ROLES, getTopics: () => [] }, listUsers),
  defineWriteRoute('POST /users', { roles: ADMIN_ROLES, schema: userSchema }, inviteUser),
  defineWriteRoute('PATCH /users/:id', { roles: ADMIN_ROLES, schema: userPatchSchema }, updateUser),
];
