import { toViewPoint } from '../../rules/plans';
import { buildClusterPin, clusterPins, isInView, layOutPins } from '../../utils/pinClusters';
import { findTitleOffset } from '../../utils/pinTitles';
import { PlanPin } from './PlanPin';

// Pins this far outside the view are mounted too, so that they are in place during a pan.
const OVERSCAN_RATIO = 0.3;

/** Draws the `pins` in or near the view, merging those that would overlap. */
export function PinLayer({ pins, planRect, viewSize, zoom, settledZoom, onPressCluster }) {
  const laidOutPins = layOutPins(pins, planRect, settledZoom.scale);
  const isVisible = (pin, marginRatio) =>
    isInView(toViewPoint(pin, planRect, settledZoom), viewSize, marginRatio);

  function toPin(cluster) {
    if (cluster.length === 1) return cluster[0];
    const pressablePins = cluster.filter((pin) => pin.onPress);
    const onPress = pressablePins.length > 0 ? () => onPressCluster(pressablePins) : undefined;
    return { ...buildClusterPin(cluster), onPress };
  }

  /** Null hides the title. At `maxWidth`, a centred title reaches the nearer side of the view. */
  function getTitleLayout(pin) {
    const offset = pin.title ? findTitleOffset(pin, laidOutPins) : null;
    if (offset === null) return null;
    const { x } = toViewPoint(pin, planRect, settledZoom);
    return { offset, maxWidth: 2 * Math.min(x, viewSize.width - x) };
  }

  // Upper pins are drawn last, so that the empty top of a touch target covers no other pin.
  const drawnPins = clusterPins(laidOutPins)
    .map(toPin)
    .filter((pin) => isVisible(pin, OVERSCAN_RATIO))
    .sort((a, b) => b.y - a.y);

  return drawnPins.map((pin) => (
    <PlanPin
      key={pin.id}
      pin={pin}
      planRect={planRect}
      zoom={zoom}
      titleLayout={getTitleLayout(pin)}
      isFocusable={isVisible(pin)}
    />
  ));
}
