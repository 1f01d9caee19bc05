// Minimum distances between pins, in points. A crowded plan needs more, or the pins would hide it.
const PIN_SPACING = { x: 40, y: 30 };
const CROWDED_PIN_SPACING = { x: 64, y: 50 };
const CROWDED_PIN_COUNT = 40;
const TONES_BY_SEVERITY = ['danger', 'caution', 'info', 'good', 'neutral'];

const getMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

/**
 * Groups `pins` that would overlap when `planRect` is zoomed to `scale`. A highlighted pin stays
 * alone, and inverted pins group only with each other.
 */
export function clusterPins(pins, planRect, scale) {
  const spacing = pins.length > CROWDED_PIN_COUNT ? CROWDED_PIN_SPACING : PIN_SPACING;
  const areOverlapping = (a, b) =>
    Math.abs(a.x - b.x) * planRect.width * scale < spacing.x &&
    Math.abs(a.y - b.y) * planRect.height * scale < spacing.y &&
    a.isInverted === b.isInverted &&
    !a.isHighlighted &&
    !b.isHighlighted;

  const clusters = [];
  for (const pin of pins) {
    const cluster = clusters.find(([firstPin]) => areOverlapping(firstPin, pin));
    if (cluster) cluster.push(pin);
    else clusters.push([pin]);
  }
  return clusters;
}

export const getCentroid = (pins) => ({
  x: getMean(pins.map((pin) => pin.x)),
  y: getMean(pins.map((pin) => pin.y)),
});

/** One pin that stands for `pins`. It takes the first one's position, so clusters cannot overlap. */
export function buildClusterPin(pins) {
  const [{ id, x, y, isInverted }] = pins;
  return {
    id,
    x,
    y,
    isInverted,
    isCluster: true,
    label: `${pins.length} pins together`,
    text: String(pins.length),
    icon: isInverted ? pins[0].icon : 'layers',
    tone: TONES_BY_SEVERITY.find((tone) => pins.some((pin) => pin.tone === tone)),
  };
}

/** Whether `viewPoint` is in the view, extended on each side by `marginRatio` of its size. */
export const isInView = (viewPoint, { width, height }, marginRatio = 0) =>
  Math.abs(viewPoint.x / width - 0.5) <= 0.5 + marginRatio &&
  Math.abs(viewPoint.y / height - 0.5) <= 0.5 + marginRatio;
