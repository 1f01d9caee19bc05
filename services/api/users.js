import { updateById } from '../../rules/collections';
import { getFileUrl } from '../../rules/files';
import { applyUpsert, definePostAction, defineSaveAction } from './actionHelpers';

export const usersQuery = { name: 'users', getPath: () => '/users', pollMs: 15_000 };

/** An action kind that POSTs the rest of its payload to /users/`payload.id`/`operation`. */
const defineUserAction = (operation, options) => ({
  buildRequest: ({ id, ...body }) => ({ method: 'POST', path: `/users/${id}/${operation}`, body }),
  getOrderingKey: ({ id }) => id,
  ...options,
});

const getPortraitChanges = ({ payload }) => ({
  id: payload.id,
  photoUrl: getFileUrl(payload.photoFileId),
});

export const userActions = {
  saveUser: defineSaveAction('/users', {
    applyTo: { users: applyUpsert },
    invalidates: ['currentUser'],
  }),
  inviteAllUsers: definePostAction('/users/invite-all', { invalidates: ['users'] }),
  inviteUser: defineUserAction('invite', { invalidates: ['users'] }),
  signOutUser: defineUserAction('sign-out', { invalidates: ['users'] }),
  setPortrait: defineUserAction('portrait', {
    applyTo: {
      users: ({ items }, action) => ({ items: updateById(items, getPortraitChanges(action)) }),
      currentUser: (user, action) => updateById([user], getPortraitChanges(action))[0],
    },
  }),
};
