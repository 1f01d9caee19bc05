import { LoadingRows, MenuTiles, Page, QueryBoundary } from '../../components/common';
import {
  ConcernNotificationNotice,
  EventOverview,
  GetStartedPanel,
  UpcomingEvents,
} from '../../components/ControlHome';
import { useIsWide } from '../../hooks/common/useIsWide';
import { useControlHome } from '../../hooks/control/useControlHome';

export function ControlHome() {
  const { query, orgName, progress, event, isToday, statusCounts, laterEvents } = useControlHome();
  const isWide = useIsWide();
  return (
    <Page title="Control" subtitle={orgName} isFullWidth>
      {progress && <GetStartedPanel progress={progress} />}
      <QueryBoundary query={query} placeholder={<LoadingRows rowCount={3} />}>
        {() =>
          event && <EventOverview event={event} isToday={isToday} statusCounts={statusCounts} />
        }
      </QueryBoundary>
      {isWide && isToday && <ConcernNotificationNotice />}
      {isWide && laterEvents.length > 0 && <UpcomingEvents events={laterEvents} />}
      <MenuTiles menuName="control" hasWideTiles={isWide} />
    </Page>
  );
}
