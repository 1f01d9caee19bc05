import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { IconButton, Row, StyledText } from '../common';

export const MIN_SCALE = 1;
export const MAX_SCALE = 3;
const SCALE_STEP = 0.5;

export function PdfToolbar({ pageNumber, pageCount, scale, onScaleChange }) {
  return (
    <Row gap="sm" style={styles.toolbar}>
      <StyledText color="second" isNumeric style={styles.pageLabel}>
        {pageCount > 0 ? `Page ${pageNumber} of ${pageCount}` : 'Opening…'}
      </StyledText>
      <IconButton
        label="Zoom out"
        icon="remove"
        tone="brand"
        disabled={scale <= MIN_SCALE}
        onPress={() => onScaleChange(Math.max(scale - SCALE_STEP, MIN_SCALE))}
      />
      <IconButton
        label="Zoom in"
        icon="add"
        tone="brand"
        disabled={scale >= MAX_SCALE}
        onPress={() => onScaleChange(Math.min(scale + SCALE_STEP, MAX_SCALE))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingBottom: GAP.md },
  pageLabel: { flex: 1 },
});
