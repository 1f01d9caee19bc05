import { useState } from 'react';
import { LEADER_ROLES } from '../../rules/roles';
import { eventQuery } from '../../services/api/events';
import { usersQuery } from '../../services/api/users';
import { useServerQuery } from '../data/useServerQuery';

export function useEventDetail(eventId) {
  const query = useServerQuery(eventQuery, { eventId });
  const users = useServerQuery(usersQuery).data?.items ?? [];
  const [editedTeam, setEditedTeam] = useState(null);
  return {
    query,
    event: query.data,
    leaders: users.filter((user) => user.active && LEADER_ROLES.includes(user.role)),
    editedTeam,
    setEditedTeam,
    addTeam: () => setEditedTeam({ eventId, name: '', captainId: null }),
  };
}
