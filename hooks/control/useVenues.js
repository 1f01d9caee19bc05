import { useState } from 'react';
import { venuesQuery } from '../../services/api/venues';
import { excludeArchived } from '../../utils/venues';
import { useServerQuery } from '../data/useServerQuery';

export function useVenues() {
  const query = useServerQuery(venuesQuery, {}, { pollMs: 3000 });
  const [isAddingVenue, setIsAddingVenue] = useState(false);
  return {
    query,
    venues: excludeArchived(query.data?.items ?? []),
    isAddingVenue,
    setIsAddingVenue,
  };
}
