import { useState } from 'react';
import { eventsQuery } from '../../services/api/events';
import { venuesQuery } from '../../services/api/venues';
import { excludeArchived } from '../../utils/venues';
import { useServerQuery } from '../data/useServerQuery';

export function useEvents() {
  const query = useServerQuery(eventsQuery, {}, { pollMs: 3000 });
  const venues = excludeArchived(useServerQuery(venuesQuery).data?.items ?? []);
  const [isAddingEvent, setIsAddingEvent] = useState(false);
  return {
    query,
    venues,
    events: excludeArchived(query.data?.items ?? []),
    newEvent: { name: '', date: '', venueId: venues.length === 1 ? venues[0].id : null },
    isAddingEvent,
    setIsAddingEvent,
  };
}
