import { CaptainDashboard } from '../../components/CaptainHome';
import { LoadingRows, Page, QueryBoundary } from '../../components/common';
import { EventSelector, NoEventMessage } from '../../components/EventSelector';
import { useSelectedEvent } from '../../hooks/control/useSelectedEvent';

export function CaptainTools() {
  const selection = useSelectedEvent();
  const { query, event } = selection;
  return (
    <Page title="Captain’s tools">
      <EventSelector selection={selection} />
      <QueryBoundary query={query} placeholder={<LoadingRows headerHeight={140} rowCount={3} />}>
        {() => (event ? <CaptainDashboard event={event} title="All teams" /> : <NoEventMessage />)}
      </QueryBoundary>
    </Page>
  );
}
