export const preCheckActions = {};
