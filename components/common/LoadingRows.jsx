import { StyleSheet, View } from 'react-native';
import { CORNER, GAP } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { Column, Row } from './Layout';
import { Panel } from './Panel';

/** A placeholder list. `headerHeight` adds a block above it, for a hero card or figures. */
export function LoadingRows({ rowCount = 5, headerHeight, hasTopMargin }) {
  const fill = { backgroundColor: usePalette().edge };
  return (
    <Column
      accessible
      role="progressbar"
      aria-label="Loading"
      gap="lg"
      style={hasTopMargin && styles.topMargin}
    >
      {headerHeight && <Panel style={{ height: headerHeight }} />}
      <Panel isList>
        {Array.from({ length: rowCount }, (unused, index) => (
          <Row key={index} style={styles.row}>
            <View style={[styles.icon, fill]} />
            <Column flex={1} gap="sm">
              <View style={[styles.line, fill, { width: '60%' }]} />
              <View style={[styles.line, fill, { width: '35%' }]} />
            </Column>
          </Row>
        ))}
      </Panel>
    </Column>
  );
}

const styles = StyleSheet.create({
  topMargin: { marginTop: GAP.md },
  row: { padding: GAP.lg },
  icon: { width: 40, height: 40, borderRadius: CORNER.well },
  line: { height: 12, borderRadius: CORNER.round },
});
