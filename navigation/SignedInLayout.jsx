import { useContext } from 'react';
import { Column, Row } from '../components/common';
import { useIsWide } from '../hooks/common/useIsWide';
import { RoutesContext } from '../hooks/common/useMenu';
import { SideBar } from './SideBar';

/** Runs a route's `useBackgroundWork` hook for the whole session, whichever screen is open. */
function BackgroundWork({ route }) {
  const { useBackgroundWork } = route;
  useBackgroundWork();
  return null;
}

export function SignedInLayout({ state, navigation, children }) {
  const routes = useContext(RoutesContext);
  const isWide = useIsWide();
  return (
    <Row flex={1} gap={null} align="stretch">
      {isWide && <SideBar state={state} navigation={navigation} />}
      <Column flex={1} gap={null}>
        {children}
      </Column>
      {routes.map((route) => (
        <BackgroundWork key={route.name} route={route} />
      ))}
    </Row>
  );
}
