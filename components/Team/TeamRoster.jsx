import { useTeam } from '../../hooks/captain/useTeam';
import { NoStewardsMessage } from '../CaptainHome';
import { LoadingRows, QueryBoundary } from '../common';
import { MemberSheet } from './MemberSheet';
import { ReleaseSheet } from './ReleaseSheet';
import { TeamList } from './TeamList';

export function TeamRoster({ eventId, teamId }) {
  const team = useTeam({ eventId, teamId });
  const { filters, openRow } = team;
  return (
    <>
      <QueryBoundary query={team.query} placeholder={<LoadingRows headerHeight={76} />}>
        {() => (team.hasRows ? <TeamList team={team} /> : <NoStewardsMessage />)}
      </QueryBoundary>
      {openRow && (
        <MemberSheet
          row={openRow}
          now={team.now}
          absence={team.findAbsence(openRow)}
          onMarkArrived={team.markArrived}
          onClose={team.closeRow}
        />
      )}
      {team.isReleasing && (
        <ReleaseSheet rows={filters.scopedRows} onClose={() => team.setIsReleasing(false)} />
      )}
    </>
  );
}
