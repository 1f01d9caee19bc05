import { ADMIN_ROLES } from '../../../rules/roles.js';
import { correctionSchema } from '../../../rules/schemas/board.js';
import { defineWriteRoute } from '../../http/routes.js';
import { recordCorrection } from './service.js';

export default [
  defineWriteRoute(
    'POST /corrections',
    { roles: ADMIN_ROLES, schema: correctionSchema, invalidatesOrganisation: false },
    recordCorrection,
  ),
];
