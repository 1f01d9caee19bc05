import { MenuTiles, Page } from '../../components/common';
import { useIsWide } from '../../hooks/common/useIsWide';
import { useCurrentUser } from '../../hooks/data/useCurrentUser';

export function ControlHome() {
  const { orgName } = useCurrentUser();
  const isWide = useIsWide();
  return (
    <Page title="Control" subtitle={orgName} isFullWidth>
      <MenuTiles menuName="control" hasWideTiles={isWide} />
    </Page>
  );
}
