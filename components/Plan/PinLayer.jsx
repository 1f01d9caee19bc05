import { useMemo } from 'react';
import { toViewPoint } from '../../rules/plans';
import { buildClusterPin, clusterPins, isInView } from '../../utils/pinClusters';
import { PlanPin } from './PlanPin';

// Pins this far outside the view are mounted too, so that they are in place during a pan.
const OVERSCAN_RATIO = 0.5;

/** Draws the `pins` in or near the view, merging those that would overlap. */
export function PinLayer({ pins, planRect, viewSize, zoom, settledZoom, onPressCluster }) {
  // Upper pins are drawn last, so that the empty top of a touch target covers no other pin.
  const clusters = useMemo(
    () => clusterPins(pins, planRect, settledZoom.scale).sort(([a], [b]) => b.y - a.y),
    [pins, planRect, settledZoom.scale],
  );

  function toPin(cluster) {
    if (cluster.length === 1) return cluster[0];
    const pressablePins = cluster.filter((pin) => pin.onPress);
    const onPress = pressablePins.length > 0 ? () => onPressCluster(pressablePins) : undefined;
    return { ...buildClusterPin(cluster), onPress };
  }

  return clusters.map((cluster) => {
    const viewPoint = toViewPoint(cluster[0], planRect, settledZoom);
    if (!isInView(viewPoint, viewSize, OVERSCAN_RATIO)) return null;
    return (
      <PlanPin
        key={cluster[0].id}
        pin={toPin(cluster)}
        planRect={planRect}
        zoom={zoom}
        isFocusable={isInView(viewPoint, viewSize)}
      />
    );
  });
}
