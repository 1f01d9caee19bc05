import { prepareStatement } from '../../db/statements.js';
import { CERTIFICATE_TYPES_SQL } from '../certificates/licenceEvaluator.js';

const insertVersion = prepareStatement(`
  insert into certificate_type_versions ("orgId", "supersededAt", types)
  values (:orgId, :now, ${CERTIFICATE_TYPES_SQL})`);

/** Call before adding or editing a type, so that a late entry can read the old list. */
export const saveCertificateTypesVersion = ({ db, actor, now }) =>
  insertVersion(db, { orgId: actor.orgId, now });

/** SQL for the certificate types of `:orgId` at the instant `:at`, or null if unchanged since. */
export const PAST_CERTIFICATE_TYPES_SQL = `(
  select types from certificate_type_versions
  where "orgId" = :orgId and "supersededAt" > :at
  order by "supersededAt", "versionNumber" limit 1)`;
