import { ADMIN_ROLES, ALL_ROLES } from '../../../rules/roles.js';
import {
  checklistTemplatePatchSchema,
  checklistTemplateSchema,
} from '../../../rules/schemas/checklists.js';
import { listScopeSchema } from '../../../rules/schemas/listScopes.js';
import { defineReadRoute, defineWriteRoute } from '../../http/routes.js';
import { createTemplate, listTemplates, updateTemplate } from './service.js';

export default [
  defineReadRoute(
    'GET /checklist-templates',
    { roles: ALL_ROLES, schema: listScopeSchema, getTopics: () => [] },
    listTemplates,
  ),
  defineWriteRoute(
    'POST /checklist-templates',
    { roles: ADMIN_ROLES, schema: checklistTemplateSchema },
    createTemplate,
  ),
  defineWriteRoute(
    'PATCH /checklist-templates/:id',
    { roles: ADMIN_ROLES, schema: checklistTemplatePatchSchema },
    updateTemplate,
  ),
];
