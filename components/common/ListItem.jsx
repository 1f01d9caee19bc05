import { StyleSheet, View } from 'react-native';
import { GAP, MIN_HEIGHT } from '../../constants/tokens';
import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { Icon, IconWell } from './Icon';
import { StyledText } from './StyledText';
import { Tappable } from './Tappable';

/** With large text, a `trailing` that is wider than an icon button wraps below `children`. */
function ItemBody({ isNarrow, trailing, children }) {
  if (isNarrow) {
    return (
      <View style={styles.wrappingBody}>
        <View style={styles.wrappingText}>{children}</View>
        {trailing}
      </View>
    );
  }
  return (
    <>
      <View style={styles.text}>{children}</View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </>
  );
}

/**
 * The item starts with `icon`, `checkMark` or `leading`. With large text `leading` is omitted, to
 * leave room for a long name. `overline` is a small label above `title`. `children` go last.
 */
export function ListItem({
  icon,
  tone,
  checkMark,
  leading,
  overline,
  title,
  subtitle,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  children,
  ...props
}) {
  const isNarrow = useIsNarrow();
  const Container = onPress ? Tappable : View;
  return (
    <Container style={styles.item} onPress={onPress} {...props}>
      {icon ? <IconWell icon={icon} tone={tone} /> : checkMark}
      {!isNarrow && leading}
      <ItemBody isNarrow={isNarrow} trailing={trailing}>
        {Boolean(overline) && (
          <StyledText variant="support" color="second">
            {overline}
          </StyledText>
        )}
        <StyledText variant="bodyStrong">{title}</StyledText>
        {Boolean(subtitle) && (
          <StyledText variant="support" color="second">
            {subtitle}
          </StyledText>
        )}
        {children}
      </ItemBody>
      {hasChevron && <Icon name="chevron-forward" size={18} color="faint" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.md,
    minHeight: MIN_HEIGHT.row,
    paddingVertical: GAP.md,
    paddingHorizontal: GAP.lg,
  },
  text: { flex: 1, gap: 2 },
  wrappingBody: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: GAP.sm,
  },
  wrappingText: { flexGrow: 1, width: '80%', gap: 2 },
  trailing: { maxWidth: '42%', alignItems: 'flex-end', gap: GAP.xs },
});
