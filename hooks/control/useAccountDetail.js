import { usersQuery } from '../../services/api/users';
import { useServerQuery } from '../data/useServerQuery';
import { useAccountActions } from './useAccountActions';

export function useAccountDetail(userId) {
  const query = useServerQuery(usersQuery);
  const user = query.data?.items.find(({ id }) => id === userId);
  return { query, user, actions: useAccountActions(user) };
}
