import { getDistinctValues, groupBy } from '../../../rules/collections.js';
import { evaluateLicence, getRequiredTypes } from '../../../rules/licences.js';
import { prepareStatement } from '../../db/statements.js';

export const CERTIFICATE_TYPES_SQL = `(
  select coalesce(json_agg(t order by t.name), '[]') from certificate_types t
  where t."orgId" = :orgId)`;

/** SQL for the `types` and `certificates` columns. `userIdSql` is compared with "userId". */
export const buildLicenceColumnsSql = (userIdSql) => `
  ${CERTIFICATE_TYPES_SQL} as types,
  (select coalesce(json_agg(c), '[]') from (
    select id, "userId", "typeId", number, "issuedOn", "expiresOn", review
    from certificates where "userId" = ${userIdSql}) c) as certificates`;

const selectLicenceData = prepareStatement(`select ${buildLicenceColumnsSql('any(:userIds)')}`);

/** Loads the certificates of `userIds` in one query. Returns `(userId, post, date) => licence`. */
export async function loadLicenceEvaluator({ db, actor }, userIds) {
  const [{ types, certificates }] = await selectLicenceData(db, {
    orgId: actor.orgId,
    userIds: getDistinctValues(userIds),
  });
  const certificatesByUser = groupBy(certificates, (certificate) => certificate.userId);
  return (userId, post, date) =>
    evaluateLicence(date, getRequiredTypes(types, post), certificatesByUser.get(userId) ?? []);
}
