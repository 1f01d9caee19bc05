/** Dimensions of the grid that is drawn for a floor with no uploaded plan. */
export const DEFAULT_PLAN_SIZE = { widthPx: 1600, heightPx: 1000 };

/** The rectangle that a plan occupies when it is scaled to fit, and centred in, `viewSize`. */
export function fitPlan({ widthPx, heightPx }, viewSize) {
  const scale = Math.min(viewSize.width / widthPx, viewSize.height / heightPx);
  const width = widthPx * scale;
  const height = heightPx * scale;
  return { width, height, left: (viewSize.width - width) / 2, top: (viewSize.height - height) / 2 };
}

/**
 * Converts `viewPoint` to fractions of the plan, or null if it is outside the plan. `zoom` scales
 * about the view's top-left corner, then translates by `x` and `y`.
 */
export function toPlanPoint(viewPoint, planRect, zoom) {
  const x = ((viewPoint.x - zoom.x) / zoom.scale - planRect.left) / planRect.width;
  const y = ((viewPoint.y - zoom.y) / zoom.scale - planRect.top) / planRect.height;
  return x >= 0 && x <= 1 && y >= 0 && y <= 1 ? { x, y } : null;
}

/** The inverse of toPlanPoint. The directive lets pin animations call it on the UI thread. */
export function toViewPoint(planPoint, planRect, zoom) {
  'worklet';
  return {
    x: (planRect.left + planPoint.x * planRect.width) * zoom.scale + zoom.x,
    y: (planRect.top + planPoint.y * planRect.height) * zoom.scale + zoom.y,
  };
}
