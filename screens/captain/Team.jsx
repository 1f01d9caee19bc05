import { NoStewardsMessage } from '../../components/CaptainHome';
import { Button, Column, LoadingRows, Page, QueryBoundary, Row } from '../../components/common';
import { MemberSheet, ReleaseSheet, TeamList } from '../../components/Team';
import { useTeam } from '../../hooks/captain/useTeam';

export function Team({ navigation, route }) {
  const { eventId } = route.params;
  const team = useTeam(route.params);
  const { filters, openRow } = team;

  function openBriefing() {
    const listedTeams = filters.team ? [filters.team] : filters.teams;
    const teamIds = team.isWholeEvent ? '' : listedTeams.map(({ id }) => id).join();
    navigation.navigate('Briefing', { eventId, teamIds });
  }

  const footer = team.hasRows && (
    <Row gap="sm">
      <Column flex={1}>
        <Button
          label="Scan badges"
          icon="scan"
          onPress={() => navigation.navigate('BadgeScan', { eventId })}
        />
      </Column>
      <Column flex={1}>
        <Button label="Brief team" icon="reader-outline" tone="brand" onPress={openBriefing} />
      </Column>
    </Row>
  );

  return (
    <Page title="Team" subtitle={team.eventLabel} scrolls={false} footer={footer}>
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
    </Page>
  );
}
