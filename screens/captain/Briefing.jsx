import { AttendeeList } from '../../components/Briefing';
import { NoStewardsMessage } from '../../components/CaptainHome';
import { Button, LoadingRows, Notice, Page, QueryBoundary } from '../../components/common';
import { useBriefing } from '../../hooks/captain/useBriefing';

export function Briefing({ route }) {
  const briefing = useBriefing(route.params);
  const attendeeCount = briefing.attendeeIds.length;
  const hasTeams = Boolean(briefing.event) && briefing.teams.length > 0;

  const footer = hasTeams && (
    <>
      <Notice tone="danger" message={briefing.saveError} />
      <Button
        label={
          attendeeCount > 0 ? `Save briefing for ${attendeeCount}` : 'Tick who attended to save'
        }
        size="large"
        disabled={attendeeCount === 0}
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
