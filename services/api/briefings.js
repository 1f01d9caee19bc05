export const briefingActions = {};
