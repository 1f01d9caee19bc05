import { memo, useContext, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { AfterPaint, Column, Row } from '../components/common';
import { useIsWide } from '../hooks/common/useIsWide';
import { RoutesContext } from '../hooks/common/useMenu';
import { SideBar } from './SideBar';

/** Runs a route's `useBackgroundWork` hook for the whole session, whichever screen is open. */
const BackgroundWork = memo(function BackgroundWork({ route }) {
  const { useBackgroundWork } = route;
  useBackgroundWork();
  return null;
});

export function SignedInLayout({ state, navigation, children }) {
  const routes = useContext(RoutesContext);
  const isWide = useIsWide();
  const contentRef = useRef(null);
  // Saves a keyboard user from tabbing through the rest of the side bar.
  const focusContent = () => contentRef.current.focus();
  return (
    <Row flex={1} gap={null} align="stretch">
      {isWide && <SideBar state={state} navigation={navigation} onNavigate={focusContent} />}
      <Column ref={contentRef} tabIndex={-1} flex={1} gap={null} style={styles.content}>
        {children}
      </Column>
      <AfterPaint>
        {routes.map((route) => (
          <BackgroundWork key={route.name} route={route} />
        ))}
      </AfterPaint>
    </Row>
  );
}

const styles = StyleSheet.create({ content: { outlineStyle: 'solid', outlineWidth: 0 } });
