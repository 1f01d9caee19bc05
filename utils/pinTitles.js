import { arePointsWithin } from './pinClusters';

export const PIN_TITLE_WIDTH = 132;
export const PIN_TITLE_HEIGHT = 16;

// Sizes are in points. An offset is from the centre of a pin's head down to that of its title.
const DEFAULT_OFFSET = 30;
// Above the head, then below an inverted pin at the same position.
const FALLBACK_OFFSETS = [-28, 69];

const TITLED_PIN_SPACING = { x: PIN_TITLE_WIDTH, y: 60 };
// Minimum distances from a title to the head of another pin.
const UNTITLED_PIN_CLEARANCE = { x: PIN_TITLE_WIDTH / 2 + 20, y: 24 };
const TITLED_PIN_CLEARANCE = { x: PIN_TITLE_WIDTH, y: DEFAULT_OFFSET + PIN_TITLE_HEIGHT };

/** The offset at which the title of `pin` overlaps none of the other laid-out `pins`, or null. */
export function findTitleOffset(pin, pins) {
  const hasTitledPinNear = (point, distance) =>
    pins.some(
      (other) => other !== pin && other.title && arePointsWithin(other.head, point, distance),
    );
  const hasUntitledPinNear = (point) =>
    pins.some(
      (other) => !other.title && arePointsWithin(other.head, point, UNTITLED_PIN_CLEARANCE),
    );
  const getTitleCentre = (offset) => ({ x: pin.head.x, y: pin.head.y + offset });

  function isFallbackFree(offset) {
    const centre = getTitleCentre(offset);
    const isClipped = centre.y < PIN_TITLE_HEIGHT / 2;
    return (
      !isClipped && !hasUntitledPinNear(centre) && !hasTitledPinNear(centre, TITLED_PIN_CLEARANCE)
    );
  }

  if (hasTitledPinNear(pin.head, TITLED_PIN_SPACING)) return null;
  if (!hasUntitledPinNear(getTitleCentre(DEFAULT_OFFSET))) return DEFAULT_OFFSET;
  return FALLBACK_OFFSETS.find(isFallbackFree) ?? null;
}
