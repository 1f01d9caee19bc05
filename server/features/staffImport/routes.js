import { LIMITS } from '../../../rules/limits.js';
import { ADMIN_ROLES } from '../../../rules/roles.js';
import { staffImportSchema } from '../../../rules/schemas/users.js';
import { defineReadRoute, defineWriteRoute } from '../../http/routes.js';
import { parseStaffFile } from './parserProcess.js';
import { getImportTemplate, importStaff } from './service.js';

export default [
  defineWriteRoute(
    'POST /users/import',
    {
      roles: ADMIN_ROLES,
      schema: staffImportSchema,
      getMaxBytes: () => LIMITS.staffListBytes,
      prepare: ({ bytes }) => parseStaffFile(bytes),
      invalidatesOrganisation: false,
      isRateLimited: true,
    },
    importStaff,
  ),
  defineReadRoute('GET /users/import/template.csv', { roles: ADMIN_ROLES }, getImportTemplate),
];
