import { useMemo } from 'react';
import { isOverCapacity } from '../../rules/headcounts';
import { briefingsQuery } from '../../services/api/briefings';
import { countRows, isAwaitingBriefing, listBriefingMembers } from '../../utils/teams';
import { formatCount, joinParts } from '../../utils/text';
import { useNow } from '../common/useNow';
import { useServerQuery } from '../data/useServerQuery';
import { useLedEvent } from './useLedEvent';
import { useTeamRows } from './useTeamRows';
import { useZoneHeadcounts } from './useZoneHeadcounts';

export function useTeamCounts(eventId) {
  const now = useNow();
  const { query, rows } = useTeamRows(eventId);
  return { query, counts: useMemo(() => countRows(rows, now), [rows, now]) };
}

export function useTeamSummary({ eventId }) {
  const { notArrived, late } = useTeamCounts(eventId).counts;
  if (notArrived === 0) return null;
  return {
    count: notArrived,
    tone: late > 0 ? 'danger' : 'neutral',
    description: joinParts(`${notArrived} not arrived`, late > 0 && `${late} late`),
  };
}

export function useBriefingSummary({ eventId }) {
  const { rows } = useTeamRows(eventId);
  const briefings = useServerQuery(briefingsQuery, { eventId }).data?.items;
  if (!briefings) return null;
  const members = listBriefingMembers(rows, briefings);
  const count = members.filter(isAwaitingBriefing).length;
  if (count > 0) return { count, tone: 'caution', description: `${count} here, not briefed` };
  const briefedCount = members.filter((member) => member.briefedAt).length;
  return briefedCount > 0 ? { description: `${briefedCount} of ${members.length} briefed` } : null;
}

export function useOverCapacitySummary(event) {
  const count = useZoneHeadcounts(event).zones.filter(isOverCapacity).length;
  return count > 0 ? { count, description: `${formatCount(count, 'zone')} over capacity` } : null;
}

export const useHeadcountSummary = ({ eventId }) =>
  useOverCapacitySummary(useLedEvent(eventId).event);
