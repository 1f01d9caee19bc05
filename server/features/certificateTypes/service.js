import { compareByName } from '../../../rules/collections.js';
import { selectScope } from '../../../rules/listScopes.js';
import { insertOrgRow, queryOrgRows, updateOrgRow } from '../../db/orgScope.js';
import { saveCertificateTypesVersion } from './versions.js';

export async function listCertificateTypes(context) {
  const types = await queryOrgRows(context, 'certificate_types').orderBy('id');
  return selectScope(types.sort(compareByName), context.input);
}

export async function createCertificateType(context) {
  await saveCertificateTypesVersion(context);
  return insertOrgRow(context, 'certificate_types', context.input);
}

export async function updateCertificateType(context) {
  await saveCertificateTypesVersion(context);
  return updateOrgRow(context, 'certificate_types', context.params.id, context.input);
}
