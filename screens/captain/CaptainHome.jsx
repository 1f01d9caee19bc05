import { CaptainDashboard } from '../../components/CaptainHome';
import { EmptyMessage, LoadingRows, Page, QueryBoundary } from '../../components/common';
import { EventSelector } from '../../components/EventSelector';
import { useCaptainHome } from '../../hooks/captain/useCaptainHome';

export function CaptainHome() {
  const selection = useCaptainHome();
  const { query, event, events } = selection;

  function renderContent() {
    if (event) return <CaptainDashboard event={event} title={event.teamNames.join(', ')} />;
    return (
      <EmptyMessage
        icon="megaphone-outline"
        title="No team to lead yet"
        message="When control makes you captain of a team, its stewards and briefing appear here."
      />
    );
  }

  return (
    <Page title="Captain">
      {events.length > 0 && <EventSelector selection={selection} style={{ maxWidth: '100%' }} />}
      <QueryBoundary query={query} placeholder={<LoadingRows headerHeight={140} rowCount={3} />}>
        {renderContent}
      </QueryBoundary>
    </Page>
  );
}
