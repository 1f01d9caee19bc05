import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TRANSITION_MS } from '../../constants/tokens';

export const MAX_PLAN_SCALE = 8;
const NO_ZOOM = { scale: 1, x: 0, y: 0 };
const WHEEL_SENSITIVITY = 0.002;
const WHEEL_DEBOUNCE_MS = 100;

/** Limits the translation so that the zoomed content always covers the view. */
function clampZoom({ scale, x, y }, { width, height }) {
  'worklet';
  return {
    scale,
    x: Math.min(0, Math.max(x, width * (1 - scale))),
    y: Math.min(0, Math.max(y, height * (1 - scale))),
  };
}

/** Multiplies the scale by `factor`, keeping the content under `focalPoint` stationary. */
function scaleZoom(zoom, factor, focalPoint, viewSize) {
  'worklet';
  const scale = Math.min(MAX_PLAN_SCALE, Math.max(1, zoom.scale * factor));
  const ratio = scale / zoom.scale;
  const x = focalPoint.x - (focalPoint.x - zoom.x) * ratio;
  const y = focalPoint.y - (focalPoint.y - zoom.y) * ratio;
  return clampZoom({ scale, x, y }, viewSize);
}

/**
 * Pinch, pan, wheel and button zoom for the view in `viewRef`. `zoom` is a shared value, and
 * `settledZoom` is its value in React state as of the end of the last gesture.
 */
export function usePlanZoom(viewRef, viewSize) {
  const zoom = useSharedValue(NO_ZOOM);
  const [settledZoom, setSettledZoom] = useState(NO_ZOOM);
  const viewCentre = { x: viewSize.width / 2, y: viewSize.height / 2 };

  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewSize));
    })
    .onEnd(() => scheduleOnRN(setSettledZoom, zoom.get()));

  // Disabled at scale 1, so that a drag over the plan scrolls the page.
  const panGesture = Gesture.Pan()
    .enabled(settledZoom.scale > 1)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, viewSize));
    })
    .onEnd(() => scheduleOnRN(setSettledZoom, zoom.get()));

  /** Multiplies the scale by `factor`, and moves `viewPoint` to the centre of the view. */
  function zoomBy(factor, viewPoint = viewCentre) {
    const centredZoom = {
      scale: settledZoom.scale,
      x: settledZoom.x + viewCentre.x - viewPoint.x,
      y: settledZoom.y + viewCentre.y - viewPoint.y,
    };
    const target = scaleZoom(centredZoom, factor, viewCentre, viewSize);
    zoom.set(withTiming(target, { duration: TRANSITION_MS }));
    setSettledZoom(target);
  }

  const applyWheelZoom = useEffectEvent((event) => {
    const { left, top } = event.currentTarget.getBoundingClientRect();
    const focalPoint = { x: event.clientX - left, y: event.clientY - top };
    const factor = Math.exp(-event.deltaY * WHEEL_SENSITIVITY);
    const target = scaleZoom(zoom.get(), factor, focalPoint, viewSize);
    if (target.scale === 1 && zoom.get().scale === 1) return;
    event.preventDefault();
    zoom.set(target);
  });

  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const element = viewRef.current;
    let settleTimer;
    function handleWheelEvent(event) {
      applyWheelZoom(event);
      clearTimeout(settleTimer);
      settleTimer = setTimeout(() => setSettledZoom(zoom.get()), WHEEL_DEBOUNCE_MS);
    }
    // React registers onWheel as passive, which cannot prevent the page from scrolling.
    element.addEventListener('wheel', handleWheelEvent, { passive: false });
    return () => element.removeEventListener('wheel', handleWheelEvent);
  }, [viewRef, zoom]);

  return { zoom, settledZoom, zoomBy, gesture: Gesture.Simultaneous(pinchGesture, panGesture) };
}
