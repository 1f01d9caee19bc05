/** Dimensions of the grid that is drawn for a floor with no uploaded plan. */
export const DEFAULT_PLAN_SIZE = { widthPx: 1600, heightPx: 1000 };
