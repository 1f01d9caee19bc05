import { useMemo, useRef, useState } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn, useAnimatedStyle } from 'react-native-reanimated';
import { CORNER, TRANSITION_MS } from '../../constants/tokens';
import { useDragClickGuard } from '../../hooks/common/useDragClickGuard';
import { usePalette } from '../../hooks/common/usePalette';
import { usePlanCursor } from '../../hooks/common/usePlanCursor';
import { MAX_PLAN_SCALE, usePlanZoom } from '../../hooks/common/usePlanZoom';
import { useStoredFile } from '../../hooks/data/useStoredFile';
import { fitPlan, toPlanPoint, toViewPoint } from '../../rules/plans';
import { clusterPins, getCentroid, isInView, layOutPins } from '../../utils/pinClusters';
import { ClusterSheet } from './ClusterSheet';
import { PinLayer } from './PinLayer';
import { PlanCursor } from './PlanCursor';
import { PlanImage } from './PlanImage';
import { PlanToolbar } from './PlanToolbar';

const CLUSTER_ZOOM_STEP = 3;
const MAX_TAP_DISTANCE = 10;
const CURSOR_CAPTION = 'Move with the arrow keys, faster with Shift. Enter places the pin.';

/**
 * A zoomable floor plan. Each of `pins` is `{ id, x, y, label, title, text, icon, tone,
 * isHighlighted, isInverted, onPress }`. `onPressPlan` receives plan fractions `{ x, y }` from a
 * tap or the keyboard. `style` must set a height or flex.
 */
export function PlanView({ floor, pins, caption, onPressPlan, style }) {
  const { page, edge } = usePalette();
  const { uri } = useStoredFile(floor.planFileId);
  const viewRef = useRef(null);
  const [measuredSize, setMeasuredSize] = useState(null);
  const viewSize = measuredSize ?? Dimensions.get('window');
  const [listedPins, setListedPins] = useState(null);
  const { zoom, settledZoom, zoomBy, gesture } = usePlanZoom(viewRef, viewSize);
  useDragClickGuard(viewRef, MAX_TAP_DISTANCE);
  const { widthPx, heightPx } = floor;
  // A stable object, because every pin's animation restarts when it changes.
  const planRect = useMemo(
    () => fitPlan({ widthPx, heightPx }, viewSize),
    [widthPx, heightPx, viewSize],
  );
  const getViewPoint = (planPoint) => toViewPoint(planPoint, planRect, settledZoom);
  const planLabel = `Plan of ${floor.label}`;
  const touchAction = settledZoom.scale > 1 ? 'none' : 'pan-y';

  function panIntoView(planPoint) {
    const viewPoint = getViewPoint(planPoint);
    if (!isInView(viewPoint, viewSize)) zoomBy(1, viewPoint);
  }

  const { cursor, focusProps } = usePlanCursor({
    initialPoint: pins.length === 1 ? pins[0] : pins.find((pin) => pin.isHighlighted),
    scale: settledZoom.scale,
    onMove: panIntoView,
    onSubmit: onPressPlan,
  });

  function openCluster(cluster) {
    const isSeparable = clusterPins(layOutPins(cluster, planRect, MAX_PLAN_SCALE)).length > 1;
    if (isSeparable && settledZoom.scale < MAX_PLAN_SCALE) {
      zoomBy(CLUSTER_ZOOM_STEP, getViewPoint(getCentroid(cluster)));
    } else {
      setListedPins(cluster);
    }
  }

  const tapGesture = Gesture.Tap()
    .enabled(Boolean(onPressPlan))
    .maxDistance(MAX_TAP_DISTANCE)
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
    if (layout.width > 0) setMeasuredSize({ width: layout.width, height: layout.height });
  }

  return (
    <View style={[styles.frame, { backgroundColor: page, borderColor: edge }, style]}>
      <View
        ref={viewRef}
        role="group"
        aria-label={planLabel}
        onLayout={handleLayout}
        style={styles.viewport}
        {...(onPressPlan && focusProps)}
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
              {/* Which pins merge depends on the size, so a guess could mount hundreds in vain. */}
              {measuredSize && (
                <PinLayer
                  pins={pins}
                  planRect={planRect}
                  viewSize={viewSize}
                  zoom={zoom}
                  settledZoom={settledZoom}
                  onPressCluster={openCluster}
                />
              )}
            </Animated.View>
          </View>
        </GestureDetector>
        {cursor && <PlanCursor viewPoint={getViewPoint(cursor)} />}
      </View>
      <PlanToolbar
        caption={cursor ? CURSOR_CAPTION : (caption ?? floor.label)}
        planLabel={planLabel}
        uri={uri}
        scale={settledZoom.scale}
        onZoom={zoomBy}
      />
      {listedPins && <ClusterSheet pins={listedPins} onClose={() => setListedPins(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { borderRadius: CORNER.panel, borderWidth: 1, overflow: 'hidden' },
  viewport: { flex: 1, overflow: 'hidden' },
  zoomLayer: { flex: 1, transformOrigin: 'left top' },
});
