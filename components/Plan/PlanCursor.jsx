import { StyleSheet, View } from 'react-native';
import { BRAND } from '../../constants/palettes';
import { CORNER } from '../../constants/tokens';
import { Icon } from '../common';

const CURSOR_SIZE = 28;

/** The crosshair that the arrow keys move. */
export function PlanCursor({ viewPoint }) {
  const position = { left: viewPoint.x - CURSOR_SIZE / 2, top: viewPoint.y - CURSOR_SIZE / 2 };
  return (
    <View style={[styles.cursor, position]}>
      <Icon name="add" color={BRAND.navy} />
    </View>
  );
}

const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    width: CURSOR_SIZE,
    height: CURSOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    borderWidth: 2,
    borderColor: BRAND.navy,
    backgroundColor: `${BRAND.hiVis}99`,
    pointerEvents: 'none',
  },
});
