export const readinessActions = {};
