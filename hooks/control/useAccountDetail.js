import { pastUsersQuery, usersQuery } from '../../services/api/users';
import { useListRecord } from '../data/useListRecord';
import { useAccountActions } from './useAccountActions';

const USER_QUERIES = { currentQuery: usersQuery, pastQuery: pastUsersQuery };

export function useAccountDetail(userId) {
  const { query, record: user } = useListRecord(USER_QUERIES, userId);
  return { query, user, actions: useAccountActions(user) };
}
