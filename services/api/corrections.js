export const correctionActions = {};
