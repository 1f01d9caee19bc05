import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn, useAnimatedStyle } from 'react-native-reanimated';
import { CORNER, GAP, TRANSITION_MS } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { MAX_PLAN_SCALE, usePlanZoom } from '../../hooks/common/usePlanZoom';
import { useStoredFile } from '../../hooks/data/useStoredFile';
import { fitPlan, toPlanPoint } from '../../rules/plans';
import { IconButton, Row, StyledText } from '../common';
import { PlanImage } from './PlanImage';
import { PlanPin } from './PlanPin';

const ZOOM_STEP = 2;

/**
 * A zoomable floor plan. Each of `pins` is `{ id, x, y, label, text, icon, tone, isHighlighted,
 * onPress }`. `onPressPlan` receives plan fractions `{ x, y }`. `style` must set a height or flex.
 */
export function PlanView({ floor, pins, caption, onPressPlan, style }) {
  const { page, surface, edge } = usePalette();
  const { uri } = useStoredFile(floor.planFileId);
  const viewRef = useRef(null);
  const [viewSize, setViewSize] = useState({ width: 0, height: 0 });
  const { zoom, settledScale, zoomBy, gesture } = usePlanZoom(viewRef, viewSize);
  const planRect = fitPlan(floor, viewSize);
  const touchAction = settledScale > 1 ? 'none' : 'pan-y';

  const tapGesture = Gesture.Tap()
    .enabled(Boolean(onPressPlan))
    .maxDistance(10)
    .runOnJS(true)
    .onStart((viewPoint) => {
      const planPoint = toPlanPoint(viewPoint, planRect, zoom.get());
      if (planPoint) onPressPlan(planPoint);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0) setViewSize({ width: layout.width, height: layout.height });
  }

  return (
    <View style={[styles.frame, { backgroundColor: page, borderColor: edge }, style]}>
      <View
        ref={viewRef}
        role="group"
        aria-label={`Plan of ${floor.label}`}
        onLayout={handleLayout}
        style={styles.viewport}
      >
        <GestureDetector gesture={gesture} touchAction={touchAction}>
          <View collapsable={false} style={styles.fill}>
            <Animated.View
              key={floor.id}
              entering={FadeIn.duration(TRANSITION_MS)}
              style={styles.fill}
            >
              <GestureDetector gesture={tapGesture} touchAction={touchAction}>
                <View collapsable={false} style={styles.fill}>
                  <Animated.View style={[styles.zoomLayer, zoomStyle]}>
                    <PlanImage uri={uri} style={planRect} />
                  </Animated.View>
                </View>
              </GestureDetector>
              {pins.map((pin) => (
                <PlanPin key={pin.id} pin={pin} planRect={planRect} zoom={zoom} />
              ))}
            </Animated.View>
          </View>
        </GestureDetector>
      </View>
      <Row gap="xs" style={[styles.toolbar, { backgroundColor: surface, borderColor: edge }]}>
        <StyledText variant="support" color="second" style={styles.fill}>
          {caption ?? floor.label}
        </StyledText>
        <IconButton
          label="Zoom out"
          icon="remove"
          disabled={settledScale <= 1}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          label="Zoom in"
          icon="add"
          disabled={settledScale >= MAX_PLAN_SCALE}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { borderRadius: CORNER.panel, borderWidth: 1, overflow: 'hidden' },
  viewport: { flex: 1, overflow: 'hidden' },
  zoomLayer: { flex: 1, transformOrigin: 'left top' },
  toolbar: { paddingLeft: GAP.lg, paddingRight: GAP.xs, borderTopWidth: 1 },
});
