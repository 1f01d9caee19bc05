export const availabilityActions = {};
