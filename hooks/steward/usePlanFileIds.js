import { venuesQuery } from '../../services/api/venues';
import { useServerQuery } from '../data/useServerQuery';

/** The plan of every floor at the venues of `records`, which are shifts or events. */
export function usePlanFileIds(records) {
  const venues = useServerQuery(venuesQuery).data?.items ?? [];
  return venues
    .filter((venue) => records.some((record) => record.venueId === venue.id))
    .flatMap((venue) => venue.floors.map((floor) => floor.planFileId));
}
