export const checklistActions = {};
