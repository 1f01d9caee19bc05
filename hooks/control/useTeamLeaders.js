import { usersQuery } from '../../services/api/users';
import { canLeadTeam } from '../../utils/eventPlanning';
import { useServerQuery } from '../data/useServerQuery';

export function useTeamLeaders() {
  return useServerQuery(usersQuery).data?.items.filter(canLeadTeam) ?? [];
}
