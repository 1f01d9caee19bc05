import { usersQuery } from '../../services/api/users';
import { useServerQuery } from '../data/useServerQuery';

export function useAccountDetail(userId) {
  const query = useServerQuery(usersQuery);
  return { query, user: query.data?.items.find((user) => user.id === userId) };
}
