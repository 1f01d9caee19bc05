import { buildUpsertClause, prepareBulkInsert } from '../../db/statements.js';
import { IMPORTED_USER_FIELDS } from './plan.js';

export const upsertUsers = prepareBulkInsert(
  'users',
  ['id', 'orgId', 'email', ...IMPORTED_USER_FIELDS],
  buildUpsertClause('id', IMPORTED_USER_FIELDS),
);

export const insertCertificates = prepareBulkInsert('certificates', [
  'id',
  'orgId',
  'userId',
  'typeId',
  'number',
  'issuedOn',
  'expiresOn',
  'computedExpiresOn',
  'createdAt',
  'receivedAt',
]);
