import { EventPage } from '../../components/EventSelector';
import { PastBoard } from '../../components/LookBack';
import { useLookBack } from '../../hooks/control/useLookBack';

export function LookBack() {
  const { query, selection, rows } = useLookBack();
  return (
    <EventPage
      title="Look back"
      selection={selection}
      query={query}
      renderEvent={({ id }) => <PastBoard key={id} eventId={id} currentRows={rows} />}
    />
  );
}
