export const headcountActions = {};
