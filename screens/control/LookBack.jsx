import { LoadingRows, Page, QueryBoundary } from '../../components/common';
import { EventSelector, NoEventMessage } from '../../components/EventSelector';
import { PastBoard } from '../../components/LookBack';
import { useLookBack } from '../../hooks/control/useLookBack';

export function LookBack() {
  const { query, selection, rows } = useLookBack();
  const { event } = selection;
  return (
    <Page title="Look back" isFullWidth scrolls={false}>
      <EventSelector selection={selection} />
      <QueryBoundary query={query} placeholder={<LoadingRows headerHeight={76} />}>
        {() =>
          event ? (
            <PastBoard key={event.id} eventId={event.id} currentRows={rows} />
          ) : (
            <NoEventMessage />
          )
        }
      </QueryBoundary>
    </Page>
  );
}
