import { toViewPoint } from '../rules/plans';

// Sizes are in points. Each spacing is a minimum distance between the heads of two pins.
const PIN_SPACING = { x: 40, y: 30 };
// Larger, so that the pins of a crowded floor do not hide its plan.
const CROWDED_PIN_SPACING = { x: 64, y: 50 };
// Smaller, so that a highlighted pin merges only with one that it would hide.
const HIGHLIGHTED_PIN_SPACING = { x: 24, y: 20 };
const TIP_TO_HEAD_DISTANCE = 22;
const MIN_EDGE_DISTANCE = 32;

const CROWDED_PIN_COUNT = 40;
const TONES_BY_SEVERITY = ['danger', 'caution', 'info', 'good', 'neutral'];

const getMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

export const arePointsWithin = (a, b, distance) =>
  Math.abs(a.x - b.x) < distance.x && Math.abs(a.y - b.y) < distance.y;

/** Adds each pin's `head` position at `scale`, and flips any that the top or bottom edge would clip. */
export function layOutPins(pins, planRect, scale) {
  const contentHeight = (2 * planRect.top + planRect.height) * scale;
  return pins.map((pin) => {
    const tip = toViewPoint(pin, planRect, { scale, x: 0, y: 0 });
    const hasRoomBelow = contentHeight - tip.y >= MIN_EDGE_DISTANCE;
    const isInverted = tip.y < MIN_EDGE_DISTANCE || Boolean(pin.isInverted && hasRoomBelow);
    const head = { x: tip.x, y: tip.y + (isInverted ? 1 : -1) * TIP_TO_HEAD_DISTANCE };
    return { ...pin, isInverted, head };
  });
}

/** Groups laid-out `pins` whose heads would overlap. */
export function clusterPins(pins) {
  const spacing = pins.length > CROWDED_PIN_COUNT ? CROWDED_PIN_SPACING : PIN_SPACING;
  function shouldMerge(a, b) {
    if (!a.isHighlighted && !b.isHighlighted) return arePointsWithin(a.head, b.head, spacing);
    return a.onPress && b.onPress && arePointsWithin(a.head, b.head, HIGHLIGHTED_PIN_SPACING);
  }

  const clusters = [];
  for (const pin of pins) {
    const cluster = clusters.find(([firstPin]) => shouldMerge(firstPin, pin));
    if (cluster) cluster.push(pin);
    else clusters.push([pin]);
  }
  return clusters;
}

export const getCentroid = (pins) => ({
  x: getMean(pins.map((pin) => pin.x)),
  y: getMean(pins.map((pin) => pin.y)),
});

/** One pin that stands for `pins`, with their most severe tone and the last one's icon. */
export function buildClusterPin(pins) {
  const [{ id, isInverted }] = pins;
  return {
    id,
    ...getCentroid(pins.filter((pin) => pin.isInverted === isInverted)),
    isInverted,
    isCluster: true,
    isHighlighted: pins.some((pin) => pin.isHighlighted),
    label: `${pins.length} pins together`,
    text: String(pins.length),
    icon: pins.findLast((pin) => pin.icon)?.icon ?? 'layers',
    tone: TONES_BY_SEVERITY.find((tone) => pins.some((pin) => pin.tone === tone)),
  };
}

/** Whether `viewPoint` is in the view, extended on each side by `marginRatio` of its size. */
export const isInView = (viewPoint, { width, height }, marginRatio = 0) =>
  Math.abs(viewPoint.x / width - 0.5) <= 0.5 + marginRatio &&
  Math.abs(viewPoint.y / height - 0.5) <= 0.5 + marginRatio;
