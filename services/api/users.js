import { updateById } from '../../rules/collections';
import { getFileUrl } from '../../rules/files';
import { applyUpdate, applyUpsert, definePostAction, defineSaveAction } from './actionHelpers';
import { definePastQuery } from './queryHelpers';

/** Active accounts. */
export const usersQuery = { name: 'users', getPath: () => '/users?scope=current', pollMs: 15_000 };

export const pastUsersQuery = definePastQuery('pastUsers', '/users');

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

const applyPortrait = (body, action) => ({
  ...body,
  items: updateById(body.items, getPortraitChanges(action)),
});

export const userActions = {
  saveUser: defineSaveAction('/users', {
    applyTo: { users: applyUpsert, pastUsers: applyUpdate },
    invalidates: ['currentUser'],
  }),
  inviteAllUsers: definePostAction('/users/invite-all', { invalidates: ['users'] }),
  inviteUser: defineUserAction('invite', { invalidates: ['users'] }),
  signOutUser: defineUserAction('sign-out', { invalidates: ['users'] }),
  setPortrait: defineUserAction('portrait', {
    applyTo: {
      users: applyPortrait,
      pastUsers: applyPortrait,
      currentUser: (user, action) => updateById([user], getPortraitChanges(action))[0],
    },
  }),
};
