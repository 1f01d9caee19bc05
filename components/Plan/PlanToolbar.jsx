import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GAP, MAX_FIXED_FONT_SCALE } from '../../constants/tokens';
import { useIsWide } from '../../hooks/common/useIsWide';
import { usePalette } from '../../hooks/common/usePalette';
import { MAX_PLAN_SCALE } from '../../hooks/common/usePlanZoom';
import { IconButton, Row, StyledText } from '../common';
import { ImageViewer } from '../Photo';

const ZOOM_STEP = 2;

/** `uri` is the plan image, or null if there is none to show full screen. */
export function PlanToolbar({ caption, planLabel, uri, scale, onZoom }) {
  const { surface, edge } = usePalette();
  const isWide = useIsWide();
  const [isFullScreen, setIsFullScreen] = useState(false);

  return (
    <Row gap={null} style={[styles.toolbar, { backgroundColor: surface, borderColor: edge }]}>
      <StyledText
        aria-live="polite"
        variant="support"
        color="second"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.caption}
      >
        {caption}
      </StyledText>
      <IconButton
        label="Zoom out"
        icon="remove"
        disabled={scale <= 1}
        onPress={() => onZoom(1 / ZOOM_STEP)}
      />
      <IconButton
        label="Zoom in"
        icon="add"
        disabled={scale >= MAX_PLAN_SCALE}
        onPress={() => onZoom(ZOOM_STEP)}
      />
      {Boolean(uri) && !isWide && (
        <IconButton label="Full screen" icon="expand" onPress={() => setIsFullScreen(true)} />
      )}
      {isFullScreen && (
        <ImageViewer uri={uri} label={planLabel} onClose={() => setIsFullScreen(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingLeft: GAP.lg, paddingRight: GAP.xs, borderTopWidth: 1 },
  caption: { flex: 1, paddingVertical: GAP.xs },
});
