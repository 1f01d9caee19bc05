import { compareByName, indexById } from '../../../rules/collections.js';
import { getCurrentScopeStart, selectScope } from '../../../rules/listScopes.js';
import { getStartOfDay } from '../../../rules/time.js';
import { insertOrgRow, queryOrgRows, updateOrgRow } from '../../db/orgScope.js';
import { selectArchivedTemplatesInUse } from './queries.js';

// pg would encode `items` as a PostgreSQL array instead of JSON.
export const toTemplateRow = (template) =>
  template.items ? { ...template, items: JSON.stringify(template.items) } : template;

export async function listTemplates(context) {
  const { db, actor, now, input } = context;
  const templates = await queryOrgRows(context, 'checklist_templates').orderBy('id');
  const since = getStartOfDay(getCurrentScopeStart(now));
  const usedById = indexById(await selectArchivedTemplatesInUse(db, { orgId: actor.orgId, since }));
  return selectScope(templates.sort(compareByName), input, {
    isCurrent: ({ id, archived }) => !archived || usedById.has(id),
  });
}

export const createTemplate = (context) =>
  insertOrgRow(context, 'checklist_templates', toTemplateRow(context.input));

export const updateTemplate = (context) =>
  updateOrgRow(context, 'checklist_templates', context.params.id, toTemplateRow(context.input));
