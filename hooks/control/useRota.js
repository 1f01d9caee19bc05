import { useMemo } from 'react';
import { indexById } from '../../rules/collections';
import { MINUTE_MS } from '../../rules/time';
import { absencesQuery } from '../../services/api/absences';
import { eventQuery } from '../../services/api/events';
import { rotaPeopleQuery, rotaQuery, unseenRemovalsQuery } from '../../services/api/rota';
import { applyEdits } from '../../utils/rotaEdits';
import { listUnseenRecipients } from '../../utils/rotaRecipients';
import { buildRota, buildRotaLookups } from '../../utils/rotaRows';
import { useNow } from '../common/useNow';
import { combineQueries, useServerQuery } from '../data/useServerQuery';
import { useVenue } from '../data/useVenue';
import { useRotaEdits } from './useRotaEdits';

const POLL_OPTIONS = { pollMs: rotaQuery.pollMs };
const NO_ITEMS = [];

function useRotaLookups(eventId) {
  const eventResult = useServerQuery(eventQuery, { eventId });
  const peopleResult = useServerQuery(rotaPeopleQuery, { eventId });
  const absencesResult = useServerQuery(absencesQuery, { eventId }, POLL_OPTIONS);
  const event = eventResult.data;
  const people = peopleResult.data;
  const absences = absencesResult.data?.items ?? NO_ITEMS;
  const { query: venuesResult, record: venue } = useVenue(event?.venueId, POLL_OPTIONS);

  return {
    query: combineQueries(eventResult, peopleResult, { ...venuesResult, data: venue }),
    lookups: useMemo(
      () => venue && people && buildRotaLookups({ event, venue, people, absences }),
      [event, venue, people, absences],
    ),
  };
}

/** `rota` is the buildRota result with staged edits applied. It is set once `query` has data. */
export function useRota(eventId) {
  const now = useNow(MINUTE_MS);
  const { query: lookupsQuery, lookups } = useRotaLookups(eventId);
  const shiftsResult = useServerQuery(rotaQuery, { eventId });
  const storedShifts = shiftsResult.data?.items ?? NO_ITEMS;
  const removals = useServerQuery(unseenRemovalsQuery, { eventId }).data?.items ?? NO_ITEMS;
  const storedById = useMemo(() => indexById(storedShifts), [storedShifts]);
  const { edits, ...editor } = useRotaEdits(eventId, storedById);

  return {
    query: combineQueries(shiftsResult, lookupsQuery),
    editor,
    rota: useMemo(
      () => lookups && buildRota(applyEdits(storedById, edits), lookups, now),
      [lookups, storedById, edits, now],
    ),
    unseenRecipients: useMemo(
      () => lookups && listUnseenRecipients({ storedShifts, removals }, lookups, now),
      [lookups, storedShifts, removals, now],
    ),
  };
}
