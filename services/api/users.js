import { upsertById } from '../../rules/collections';
import { defineSaveAction, getActionRecord } from './actionHelpers';

export const usersQuery = { name: 'users', getPath: () => '/users', pollMs: 3000 };

export const userActions = {
  saveUser: defineSaveAction('/users', {
    applyTo: {
      users: ({ items }, action) => ({ items: upsertById(items, getActionRecord(action)) }),
    },
  }),
};
