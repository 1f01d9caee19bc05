export const concernActions = {};
