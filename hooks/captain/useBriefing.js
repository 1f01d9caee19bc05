import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { briefingsQuery } from '../../services/api/briefings';
import { playSuccessHaptic } from '../../services/device/haptics';
import { isAwaitingBriefing, listBriefingMembers, listTeams } from '../../utils/teams';
import { formatCount } from '../../utils/text';
import { useAsyncTask } from '../common/useAsyncTask';
import { useNow } from '../common/useNow';
import { useStableCallback } from '../common/useStableCallback';
import { useDraft } from '../data/useDraft';
import { combineQueries, useServerQuery } from '../data/useServerQuery';
import { useSubmitAction } from '../data/useSubmitAction';
import { useLedEvent } from './useLedEvent';
import { useTeamRows } from './useTeamRows';

export const ALL_TEAMS = 'all';
const NO_BRIEFINGS = [];

const getIds = (records) => records.map((record) => record.id);
const toggleId = (ids, id) =>
  ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];

/** `teamIds` names the teams to select initially: ALL_TEAMS, or comma-separated ids. */
export function useBriefing({ eventId, teamIds: initialTeamIds = '' }) {
  const navigation = useNavigation();
  const submitAction = useSubmitAction();
  const { query: eventQuery, event, eventLabel } = useLedEvent(eventId);
  const { query: rowsQuery, rows } = useTeamRows(eventId);
  const recordedBriefings = useServerQuery(briefingsQuery, { eventId }).data?.items ?? NO_BRIEFINGS;
  // { teamIds, attendeeIds, shownFileId }, each absent until the user sets it.
  const [draft = {}, setDraft] = useDraft(`briefing.${eventId}`);
  const updateDraft = (changes) => setDraft({ ...draft, ...changes });

  const teams = useMemo(() => listTeams(rows).filter((team) => team.memberCount > 0), [rows]);
  // A string, because each tick stores a new array, which would rebuild every member.
  const requestedIdList = draft.teamIds?.join() ?? initialTeamIds;
  const teamIds = useMemo(() => {
    const requestedIds = requestedIdList.split(',');
    const selectsAll = teams.length === 1 || requestedIds.includes(ALL_TEAMS);
    return getIds(teams).filter((id) => selectsAll || requestedIds.includes(id));
  }, [teams, requestedIdList]);
  const members = useMemo(() => {
    const teamRows = rows.filter((row) => teamIds.includes(row.teamId));
    return listBriefingMembers(teamRows, recordedBriefings);
  }, [rows, teamIds, recordedBriefings]);

  const tickedIds = new Set(draft.attendeeIds);
  const attendeeIds = getIds(members).filter((id) => tickedIds.has(id));
  const untickedArrivalIds = getIds(members.filter(isAwaitingBriefing)).filter(
    (id) => !tickedIds.has(id),
  );
  const setAttendeeIds = (ids) => updateDraft({ teamIds, attendeeIds: ids });
  const showDocument = (fileId) => navigation.navigate('BriefingDocument', { fileId });

  function openCurrentDocument() {
    updateDraft({ shownFileId: event.briefingFileId });
    showDocument(event.briefingFileId);
  }

  const saving = useAsyncTask(async () => {
    const fileId = draft.shownFileId ?? event.briefingFileId;
    const title = `Briefing of ${formatCount(attendeeIds.length, 'steward')}`;
    await submitAction(
      'recordBriefing',
      { eventId, teamIds, attendeeIds, fileId },
      { summary: { title, detail: event.name }, successMessage: 'Briefing saved' },
    );
    playSuccessHaptic();
    // The same teams stay selected for a second briefing.
    navigation.setParams({ teamIds: teamIds.join() });
    setDraft(null);
  });

  return {
    query: combineQueries(eventQuery, rowsQuery),
    now: useNow(60_000),
    event,
    eventLabel,
    teams,
    teamIds,
    members,
    attendeeIds,
    recordedBriefings,
    toggleTeam: (teamId) => updateDraft({ teamIds: toggleId(teamIds, teamId) }),
    toggleAttendee: useStableCallback((userId) => setAttendeeIds(toggleId(attendeeIds, userId))),
    tickArrivals: () => setAttendeeIds([...attendeeIds, ...untickedArrivalIds]),
    openCurrentDocument,
    showDocument,
    saveBriefing: saving.runTask,
    saveError: saving.error?.message,
  };
}
