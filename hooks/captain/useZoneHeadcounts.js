import { useMemo } from 'react';
import { attachHeadcounts } from '../../rules/headcounts';
import { headcountsQuery } from '../../services/api/headcounts';
import { venuesQuery } from '../../services/api/venues';
import { listCountableZones } from '../../utils/headcounts';
import { combineQueries, useServerQuery } from '../data/useServerQuery';

/** The zones of the venue of `event`, with their headcounts. `event` may be undefined. */
export function useZoneHeadcounts(event, { pollMs } = {}) {
  const venues = useServerQuery(venuesQuery);
  const headcounts = useServerQuery(
    headcountsQuery,
    { eventId: event?.id },
    { enabled: Boolean(event), pollMs },
  );
  const venue = venues.data?.items.find(({ id }) => id === event?.venueId);
  const zones = useMemo(
    () => attachHeadcounts(listCountableZones(venue), headcounts.data?.items ?? []),
    [venue, headcounts.data],
  );
  return { query: combineQueries(venues, headcounts), zonesQuery: venues, zones };
}
