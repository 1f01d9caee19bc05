import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, GAP } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { Heading } from './Heading';

/** A card. With `isList`, children run edge to edge with a divider between each. */
export function Panel({ title, subtitle, action, isList, style, children }) {
  const { surface, edge, shadow } = usePalette();
  const colours = { backgroundColor: surface, borderColor: edge, boxShadow: shadow };
  const heading = title ? <Heading title={title} subtitle={subtitle} action={action} /> : null;

  if (!isList) {
    return (
      <View style={[styles.panel, styles.padded, colours, style]}>
        {heading}
        {children}
      </View>
    );
  }
  return (
    <View style={[styles.panel, styles.clipped, colours, style]}>
      {heading && <View style={styles.listHeading}>{heading}</View>}
      {Children.toArray(children).map((child, index) => (
        <View
          key={child.key}
          style={(index > 0 || heading) && [styles.divided, { borderColor: edge }]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

/** One row of a VirtualList, drawn so that consecutive rows look like a single list Panel. */
export function PanelSegment({ isFirst, isLast, children }) {
  const { surface, edge } = usePalette();
  const colours = { backgroundColor: surface, borderColor: edge };
  return (
    <View
      style={[
        styles.segment,
        colours,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: CORNER.panel, borderWidth: 1 },
  padded: { padding: GAP.lg, gap: GAP.lg },
  clipped: { overflow: 'hidden' },
  listHeading: { paddingHorizontal: GAP.lg, paddingVertical: GAP.md },
  divided: { borderTopWidth: 1 },
  segment: { borderWidth: 1, borderBottomWidth: 0, overflow: 'hidden' },
  firstSegment: { borderTopLeftRadius: CORNER.panel, borderTopRightRadius: CORNER.panel },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: CORNER.panel,
    borderBottomRightRadius: CORNER.panel,
  },
});
