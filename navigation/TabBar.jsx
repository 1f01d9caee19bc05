import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, StyledText, Tappable } from '../components/common';
import { CORNER, GAP } from '../constants/tokens';
import { useIsNarrow } from '../hooks/common/useIsNarrow';
import { useIsWide } from '../hooks/common/useIsWide';
import { RoutesContext } from '../hooks/common/useMenu';
import { usePalette } from '../hooks/common/usePalette';
import { RouteCount } from './RouteCount';
import { getTabRoutes } from './routes';

export function TabBar({ state, navigation, insets }) {
  const { surface, edge, tones } = usePalette();
  const routes = useContext(RoutesContext);
  const isWide = useIsWide();
  const isNarrow = useIsNarrow();
  if (isWide) return null;

  const barStyle = { backgroundColor: surface, borderColor: edge, paddingBottom: insets.bottom };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {getTabRoutes(routes).map((route) => {
        const isSelected = state.routes[state.index].name === route.name;
        const countedRoute = routes.find(({ countsOnTab }) => countsOnTab === route.name) ?? route;
        const color = isSelected ? 'brand' : 'faint';
        return (
          <Tappable
            key={route.name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={[styles.tab, !isNarrow && styles.equalWidth]}
          >
            <View style={[styles.iconCircle, isSelected && { backgroundColor: tones.brand.fill }]}>
              <Icon
                name={isSelected ? route.icon : `${route.icon}-outline`}
                size={22}
                color={color}
              />
            </View>
            <StyledText variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {route.tab.label}
            </StyledText>
            <RouteCount route={countedRoute} style={styles.count} />
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopLeftRadius: CORNER.panel,
    borderTopRightRadius: CORNER.panel,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  equalWidth: { flexBasis: 0 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingTop: GAP.xs + 2,
    paddingBottom: GAP.sm,
  },
  iconCircle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 19,
    overflow: 'hidden',
  },
  count: { position: 'absolute', top: 0, left: '56%' },
});
