import { applyUpsert, defineSaveAction } from './actionHelpers';

/** Every template, including archived ones, as `{ id, name, items: [{ id, text }], archived }`. */
export const checklistTemplatesQuery = {
  name: 'checklistTemplates',
  getPath: () => '/checklist-templates',
};

export const checklistActions = {
  saveChecklistTemplate: defineSaveAction('/checklist-templates', {
    applyTo: { checklistTemplates: applyUpsert },
  }),
};
