import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, StyledText, Tappable } from '../components/common';
import { CORNER, GAP, MIN_HEIGHT } from '../constants/tokens';
import { usePalette } from '../hooks/common/usePalette';
import { RouteCount } from './RouteCount';

const getLinkColor = (isCurrent) => (isCurrent ? 'brand' : 'second');

function LinkFrame({ route, isCurrent, onPress, style, children }) {
  const { tones } = usePalette();
  return (
    <Tappable
      aria-current={isCurrent ? 'page' : undefined}
      onPress={() => onPress(route)}
      style={[styles.frame, style, isCurrent && { backgroundColor: tones.brand.fill }]}
    >
      <Icon
        name={isCurrent ? route.icon : `${route.icon}-outline`}
        color={getLinkColor(isCurrent)}
      />
      {children}
    </Tappable>
  );
}

export const SideBarLink = memo(function SideBarLink(props) {
  const { route, isCurrent } = props;
  return (
    <LinkFrame {...props} style={styles.link}>
      <StyledText variant="bodyStrong" color={getLinkColor(isCurrent)} style={styles.title}>
        {route.title}
      </StyledText>
      <RouteCount route={route} />
    </LinkFrame>
  );
});

export const CompactSideBarLink = memo(function CompactSideBarLink(props) {
  const { route, isCurrent } = props;
  return (
    <LinkFrame {...props} style={styles.compactLink}>
      <StyledText
        variant="label"
        color={getLinkColor(isCurrent)}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {route.tab.label}
      </StyledText>
      <RouteCount route={route} style={styles.compactCount} />
    </LinkFrame>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: 'center', minHeight: MIN_HEIGHT.target, borderRadius: CORNER.well },
  link: { flexDirection: 'row', gap: GAP.md, paddingHorizontal: GAP.md },
  title: { flex: 1 },
  compactLink: { flexGrow: 1, padding: GAP.xs },
  compactCount: { position: 'absolute', top: -GAP.sm, left: '52%' },
});
