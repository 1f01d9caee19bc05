import { compareByName } from '../../../rules/collections.js';
import { selectScope } from '../../../rules/listScopes.js';
import { insertOrgRow, queryOrgRows, updateOrgRow } from '../../db/orgScope.js';

export async function listCertificateTypes(context) {
  const types = await queryOrgRows(context, 'certificate_types').orderBy('id');
  return selectScope(types.sort(compareByName), context.input);
}

export const createCertificateType = (context) =>
  insertOrgRow(context, 'certificate_types', context.input);

export const updateCertificateType = (context) =>
  updateOrgRow(context, 'certificate_types', context.params.id, context.input);
