import { useState } from 'react';
import { eventQuery } from '../../services/api/events';
import { rotaQuery } from '../../services/api/rota';
import { usersQuery } from '../../services/api/users';
import { venuesQuery } from '../../services/api/venues';
import { listVenuePosts } from '../../utils/venues';
import { combineQueries, useServerQuery } from '../data/useServerQuery';
import { useSelectedEvent } from './useSelectedEvent';

export function useRota() {
  const selection = useSelectedEvent();
  const eventId = selection.event?.id;
  const rota = useServerQuery(rotaQuery, { eventId }, { enabled: Boolean(eventId) });
  const event = useServerQuery(eventQuery, { eventId }, { enabled: Boolean(eventId) });
  const users = useServerQuery(usersQuery);
  const venues = useServerQuery(venuesQuery);
  const [isAddingShift, setIsAddingShift] = useState(false);
  const venue = venues.data?.items.find(({ id }) => id === selection.event?.venueId);

  return {
    query: eventId ? combineQueries(rota, event, users, venues) : selection.query,
    selection,
    event: event.data,
    shifts: (rota.data?.items ?? []).filter((shift) => !shift.cancelled),
    users: users.data?.items ?? [],
    posts: venue ? listVenuePosts(venue) : [],
    isAddingShift,
    setIsAddingShift,
  };
}
