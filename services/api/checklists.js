import { applyUpdate, applyUpsert, defineSaveAction } from './actionHelpers';
import { definePastQuery } from './queryHelpers';

/** Templates that are unarchived or in use, as `{ id, name, items: [{ id, text }], archived }`. */
export const checklistTemplatesQuery = {
  name: 'checklistTemplates',
  getPath: () => '/checklist-templates?scope=current',
};

export const pastChecklistTemplatesQuery = definePastQuery(
  'pastChecklistTemplates',
  '/checklist-templates',
);

export const checklistActions = {
  saveChecklistTemplate: defineSaveAction('/checklist-templates', {
    applyTo: { checklistTemplates: applyUpsert, pastChecklistTemplates: applyUpdate },
  }),
};
