import { currentUserQuery } from '../../services/api/auth';
import { useServerQuery } from './useServerQuery';
import { useSession } from './useSession';

/** The signed-in user. Falls back to the sign-in response until GET /me has been cached. */
export function useCurrentUser() {
  const { user } = useSession();
  return useServerQuery(currentUserQuery).data ?? user;
}
