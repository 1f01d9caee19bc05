import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Logo, Row, StyledText } from '../components/common';
import { GAP, WIDTH } from '../constants/tokens';
import { RoutesContext, useMenu } from '../hooks/common/useMenu';
import { usePalette } from '../hooks/common/usePalette';
import { useStableCallback } from '../hooks/common/useStableCallback';
import { useCurrentUser } from '../hooks/data/useCurrentUser';
import { groupBy } from '../rules/collections';
import { isAdmin } from '../rules/roles';
import { getTabRoutes } from './routes';
import { CompactSideBarLink, SideBarLink } from './SideBarLinks';

/** The link for the topmost screen in the stack that has one, or whose `parentName` has one. */
function findCurrentName(state, routes, links) {
  const linkNames = state.routes
    .map(({ name }) => routes.find((route) => route.name === name)?.parentName ?? name)
    .filter((name) => links.some((link) => link.name === name));
  return linkNames.at(-1) ?? getFocusedRouteNameFromRoute(state.routes[0]);
}

export function SideBar({ state, navigation, onNavigate }) {
  const { surface, edge } = usePalette();
  const routes = useContext(RoutesContext);
  const tabRoutes = getTabRoutes(routes);
  const controlRoutes = useMenu('control').filter((route) => !route.parentName);
  const currentName =
    findCurrentName(state, routes, [...tabRoutes, ...controlRoutes]) ?? tabRoutes[0].name;

  // An admin's personal tabs share one row at the bottom, so that the control menu fits.
  const personalRoutes = tabRoutes.filter(({ name }) => name !== 'ControlHome');
  const compactRoutes = isAdmin(useCurrentUser()) ? personalRoutes : [];

  const openRoute = useStableCallback((route) => {
    const [name, params] = route.getNavigateArgs({});
    navigation.navigate(name, params, { pop: true });
    onNavigate();
  });

  function renderLinks(Link, linkRoutes) {
    return linkRoutes.map((route) => (
      <Link
        key={route.name}
        route={route}
        isCurrent={route.name === currentName}
        onPress={openRoute}
      />
    ));
  }

  return (
    <SafeAreaView
      role="navigation"
      edges={['top', 'bottom', 'left']}
      style={[styles.bar, { backgroundColor: surface, borderColor: edge }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Row style={styles.brand}>
          <Logo size={36} />
          <StyledText aria-hidden variant="name">
            Tabard
          </StyledText>
        </Row>
        {renderLinks(
          SideBarLink,
          tabRoutes.filter((route) => !compactRoutes.includes(route)),
        )}
        {[...groupBy(controlRoutes, (route) => route.group)].map(([group, groupRoutes]) => (
          <View key={group}>
            <StyledText variant="label" color="faint" style={styles.groupLabel}>
              {group}
            </StyledText>
            {renderLinks(SideBarLink, groupRoutes)}
          </View>
        ))}
      </ScrollView>
      {compactRoutes.length > 0 && (
        <Row gap={null} style={[styles.compactRow, { borderColor: edge }]}>
          {renderLinks(CompactSideBarLink, compactRoutes)}
        </Row>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { width: WIDTH.sideBar, borderRightWidth: 1 },
  content: { paddingHorizontal: GAP.md, paddingBottom: GAP.xs },
  brand: { paddingTop: GAP.lg, paddingBottom: GAP.md, paddingHorizontal: GAP.xs },
  groupLabel: { paddingTop: GAP.sm, paddingBottom: GAP.xs, paddingHorizontal: GAP.md },
  compactRow: { padding: GAP.xs, borderTopWidth: 1 },
});
