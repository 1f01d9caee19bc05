import { upsertById } from '../../rules/collections';
import { defineSaveAction, getActionRecord } from './actionHelpers';

/** Every template, including archived ones, as `{ id, name, items: [{ id, text }], archived }`. */
export const checklistTemplatesQuery = {
  name: 'checklistTemplates',
  getPath: () => '/checklist-templates',
};

export const checklistActions = {
  saveChecklistTemplate: defineSaveAction('/checklist-templates', {
    applyTo: {
      checklistTemplates: ({ items }, action) => ({
        items: upsertById(items, getActionRecord(action)),
      }),
    },
  }),
};
