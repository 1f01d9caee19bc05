import { AttendeeList } from '../../components/Briefing';
import { NoStewardsMessage } from '../../components/CaptainHome';
import { Button, LoadingRows, Notice, Page, QueryBoundary } from '../../components/common';
import { useBriefing } from '../../hooks/captain/useBriefing';

function getSaveLabel({ teamIds, attendeeIds }) {
  if (attendeeIds.length > 0) return `Save briefing for ${attendeeIds.length}`;
  return teamIds.length > 0 ? 'Tick who attended to save' : 'Choose a team to brief';
}

export function Briefing({ route }) {
  const briefing = useBriefing(route.params);
  const hasTeams = Boolean(briefing.event) && briefing.teams.length > 0;

  const footer = hasTeams && (
    <>
      <Notice tone="danger" message={briefing.saveError} />
      <Button
        label={getSaveLabel(briefing)}
        size="large"
        disabled={briefing.attendeeIds.length === 0}
        onPress={briefing.saveBriefing}
      />
    </>
  );

  return (
    <Page title="Briefing" subtitle={briefing.eventLabel} scrolls={false} footer={footer}>
      <QueryBoundary query={briefing.query} placeholder={<LoadingRows headerHeight={120} />}>
        {() => (hasTeams ? <AttendeeList briefing={briefing} /> : <NoStewardsMessage />)}
      </QueryBoundary>
    </Page>
  );
}
