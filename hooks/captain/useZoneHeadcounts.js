import { useMemo } from 'react';
import { attachHeadcounts } from '../../rules/headcounts';
import { headcountsQuery } from '../../services/api/headcounts';
import { listCountableZones } from '../../utils/headcounts';
import { combineQueries, useServerQuery } from '../data/useServerQuery';
import { useVenue } from '../data/useVenue';

/** The zones of the venue of `event`, with their headcounts. `event` may be undefined. */
export function useZoneHeadcounts(event, { pollMs } = {}) {
  const { query: zonesQuery, record: venue } = useVenue(event?.venueId);
  const headcounts = useServerQuery(
    headcountsQuery,
    { eventId: event?.id },
    { enabled: Boolean(event), pollMs },
  );
  const zones = useMemo(
    () => attachHeadcounts(listCountableZones(venue), headcounts.data?.items ?? []),
    [venue, headcounts.data],
  );
  return { query: combineQueries(zonesQuery, headcounts), zonesQuery, zones };
}
