import { CaptainDashboard } from '../../components/CaptainHome';
import { EventPage } from '../../components/EventSelector';
import { useSelectedEvent } from '../../hooks/control/useSelectedEvent';

const renderDashboard = (event) => <CaptainDashboard event={event} title="All teams" />;

export function CaptainTools() {
  const selection = useSelectedEvent();
  return (
    <EventPage
      title="Captain’s tools"
      scrolls
      selection={selection}
      renderEvent={renderDashboard}
    />
  );
}
