export const absenceActions = {};
