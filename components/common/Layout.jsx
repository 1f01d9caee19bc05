import { Children, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GAP } from '../../constants/tokens';

/** `gap` is a key of GAP. */
export function Column({ gap = 'md', flex, align, style, ...props }) {
  return <View style={[{ gap: GAP[gap], flex, alignItems: align }, style]} {...props} />;
}

export function Row({ gap = 'md', flex, align = 'center', justify, wraps, style, ...props }) {
  const layout = { gap: GAP[gap], flex, alignItems: align, justifyContent: justify };
  return <View style={[styles.row, wraps && styles.wrapping, layout, style]} {...props} />;
}

/** Lays out children in as many equal columns as fit. `minColumnWidth` scales with the font size. */
export function Grid({ minColumnWidth, maxColumnCount = Infinity, children }) {
  const [width, setWidth] = useState(minColumnWidth * 2);
  const { fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(width / (minColumnWidth * fontScale));
  const columnCount = Math.max(1, Math.min(maxColumnCount, fittingCount));
  // With two columns, an unpaired last cell fills its row.
  const cellStyle = { width: `${99.99 / columnCount}%`, flexGrow: columnCount === 2 ? 1 : 0 };
  return (
    <View
      style={styles.grid}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
      }
    >
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, cellStyle]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP.md / 2 },
  cell: { padding: GAP.md / 2 },
});
