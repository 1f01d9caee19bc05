import { compareByName } from '../../../rules/collections.js';
import { insertOrgRow, queryOrgRows, updateOrgRow } from '../../db/orgScope.js';

// pg would encode `items` as a PostgreSQL array instead of JSON.
export const toTemplateRow = (template) =>
  template.items ? { ...template, items: JSON.stringify(template.items) } : template;

export async function listTemplates(context) {
  const templates = await queryOrgRows(context, 'checklist_templates');
  return { items: templates.sort(compareByName) };
}

export const createTemplate = (context) =>
  insertOrgRow(context, 'checklist_templates', toTemplateRow(context.input));

export const updateTemplate = (context) =>
  updateOrgRow(context, 'checklist_templates', context.params.id, toTemplateRow(context.input));
