import { ROLE_LABELS } from '../rules/roles';
import { createSearchMatcher, getUserSearchFields } from '../rules/search';

export const ROLE_OPTIONS = Object.entries(ROLE_LABELS).map(([value, label]) => ({ value, label }));

export const ACCOUNT_STATUSES = {
  active: { label: 'Active', tone: 'good' },
  invited: { label: 'Invited', tone: 'info' },
  uninvited: { label: 'Not invited', tone: 'caution' },
  deactivated: { label: 'Deactivated', tone: 'neutral' },
};

export function getAccountStatus(user) {
  if (!user.active) return 'deactivated';
  if (user.firstSignInAt) return 'active';
  return user.invitedAt ? 'invited' : 'uninvited';
}

/** `pastCount` is the number of deactivated accounts that are not among `users`. */
export function countByAccountStatus(users, pastCount) {
  const counts = Object.fromEntries(Object.keys(ACCOUNT_STATUSES).map((status) => [status, 0]));
  for (const user of users) counts[getAccountStatus(user)] += 1;
  counts.deactivated += pastCount;
  return counts;
}

/** A null `role` or `status` matches every user. */
export function filterAccounts(users, { searchText, role, status }) {
  const matchesSearch = createSearchMatcher(searchText);
  return users.filter(
    (user) =>
      (!role || user.role === role) &&
      (!status || getAccountStatus(user) === status) &&
      matchesSearch(...getUserSearchFields(user)),
  );
}
