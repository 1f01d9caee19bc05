import { useMemo } from 'react';
import { isOverCapacity } from '../../rules/headcounts';
import { briefingsQuery } from '../../services/api/briefings';
import { eventConcernsQuery } from '../../services/api/concerns';
import { eventPreChecksQuery } from '../../services/api/preChecks';
import { listPostChecks } from '../../utils/preChecks';
import { countRows, isAwaitingBriefing, listBriefingMembers } from '../../utils/teams';
import { formatCount, joinParts } from '../../utils/text';
import { useNow } from '../common/useNow';
import { useServerQuery } from '../data/useServerQuery';
import { useLedEvent } from './useLedEvent';
import { TEAM_POLL_MS, useTeamRows } from './useTeamRows';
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

export function useEventConcernSummary({ eventId }) {
  const { data } = useServerQuery(eventConcernsQuery, { eventId }, { pollMs: TEAM_POLL_MS });
  const openConcerns = (data?.items ?? []).filter((concern) => concern.status === 'open');
  if (openConcerns.length === 0) return null;
  const urgentCount = openConcerns.filter((concern) => concern.urgent).length;
  return {
    count: openConcerns.length,
    tone: urgentCount > 0 ? 'danger' : 'caution',
    description: joinParts(
      `${openConcerns.length} open`,
      urgentCount > 0 && `${urgentCount} urgent`,
    ),
  };
}

export function usePostCheckSummary({ eventId }) {
  const { data } = useServerQuery(eventPreChecksQuery, { eventId }, { pollMs: TEAM_POLL_MS });
  const count = data ? listPostChecks(data).filter((post) => post.state === 'not_done').length : 0;
  if (count === 0) return null;
  return { count, tone: 'caution', description: `${formatCount(count, 'post')} not checked` };
}

export function useOverCapacitySummary(event) {
  const count = useZoneHeadcounts(event).zones.filter(isOverCapacity).length;
  return count > 0 ? { count, description: `${formatCount(count, 'zone')} over capacity` } : null;
}

export const useHeadcountSummary = ({ eventId }) =>
  useOverCapacitySummary(useLedEvent(eventId).event);
