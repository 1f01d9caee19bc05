import { MenuTiles, Page } from '../../components/common';
import { EventOverview, GetStartedPanel } from '../../components/ControlHome';
import { useIsWide } from '../../hooks/common/useIsWide';
import { useControlHome } from '../../hooks/control/useControlHome';

export function ControlHome() {
  const { orgName, progress, event, isToday, statusCounts } = useControlHome();
  const isWide = useIsWide();
  return (
    <Page title="Control" subtitle={orgName} isFullWidth>
      {progress && <GetStartedPanel progress={progress} />}
      {event && <EventOverview event={event} isToday={isToday} statusCounts={statusCounts} />}
      <MenuTiles menuName="control" hasWideTiles={isWide} />
    </Page>
  );
}
