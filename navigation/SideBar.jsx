import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon, Logo, Row, StyledText, Tappable } from '../components/common';
import { CORNER, GAP, MIN_HEIGHT, WIDTH } from '../constants/tokens';
import { RoutesContext, useMenu } from '../hooks/common/useMenu';
import { usePalette } from '../hooks/common/usePalette';
import { groupBy } from '../rules/collections';
import { RouteCount } from './RouteCount';
import { getTabRoutes } from './routes';

function SideBarLink({ route, isCurrent, onPress }) {
  const { tones } = usePalette();
  const color = isCurrent ? 'brand' : 'second';
  return (
    <Tappable
      aria-current={isCurrent ? 'page' : undefined}
      onPress={onPress}
      style={[styles.link, isCurrent && { backgroundColor: tones.brand.fill }]}
    >
      <Icon name={isCurrent ? route.icon : `${route.icon}-outline`} color={color} />
      <StyledText variant="bodyStrong" color={color} style={styles.linkText}>
        {route.title}
      </StyledText>
      <RouteCount route={route} />
    </Tappable>
  );
}

export function SideBar({ state, navigation }) {
  const { surface, edge } = usePalette();
  const tabRoutes = getTabRoutes(useContext(RoutesContext));
  const controlRoutes = useMenu('control');

  // The topmost screen in the stack that has a link, so a detail screen highlights its list.
  const currentName =
    state.routes.findLast(({ name }) => controlRoutes.some((route) => route.name === name))?.name ??
    getFocusedRouteNameFromRoute(state.routes[0]) ??
    tabRoutes[0].name;

  function openRoute(route) {
    const [name, params] = route.getNavigateArgs({});
    navigation.navigate(name, params, { pop: true });
  }

  const renderLink = (route) => (
    <SideBarLink
      key={route.name}
      route={route}
      isCurrent={route.name === currentName}
      onPress={() => openRoute(route)}
    />
  );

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
        {tabRoutes.map(renderLink)}
        {[...groupBy(controlRoutes, (route) => route.group)].map(([group, routes]) => (
          <View key={group}>
            <StyledText variant="label" color="faint" style={styles.groupLabel}>
              {group}
            </StyledText>
            {routes.map(renderLink)}
          </View>
        ))}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { width: WIDTH.sideBar, borderRightWidth: 1 },
  content: { paddingHorizontal: GAP.md, paddingBottom: GAP.lg },
  brand: { paddingVertical: GAP.lg, paddingHorizontal: GAP.xs },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.md,
    minHeight: MIN_HEIGHT.target,
    paddingHorizontal: GAP.md,
    borderRadius: CORNER.well,
  },
  linkText: { flex: 1 },
  groupLabel: { paddingTop: GAP.lg, paddingBottom: GAP.xs, paddingHorizontal: GAP.md },
});
