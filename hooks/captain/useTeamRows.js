import { boardQuery } from '../../services/api/board';
import { useServerQuery } from '../data/useServerQuery';

export const TEAM_POLL_MS = 15_000;
const NO_ROWS = [];

/** The board rows of the teams that the user leads at `eventId`. */
export function useTeamRows(eventId) {
  const query = useServerQuery(boardQuery, { eventId }, { pollMs: TEAM_POLL_MS });
  return { query, rows: query.data?.items ?? NO_ROWS };
}
