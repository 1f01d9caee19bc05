import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { getLondonDate } from '../../../rules/time.js';
import { getOrgRow, queryOrgRows } from '../../db/orgScope.js';
import { FileResponse } from '../../http/responses.js';
import { ORGANISATION_TOPIC } from '../../http/revisions.js';
import { lockOrganisation } from '../organisations/lock.js';
import { sendInvitations } from '../users/invitations.js';
import { assertActiveAdminExists } from '../users/service.js';
import { hasCertificate, IMPORTED_USER_FIELDS, planImport } from './plan.js';
import { insertCertificates, upsertUsers } from './queries.js';

// Other requests are served between batches.
const BATCH_SIZE = 2000;
const TEMPLATE_HEADINGS = [
  'Name',
  'Email',
  'Role',
  'Mobile',
  'Tabard number',
  'Licence number',
  'Issue date',
  'Expiry date',
];

async function loadStoredState(context) {
  const { certificateTypeId: typeId } = context.input;
  const users = await queryOrgRows(context, 'users').select([
    'id',
    'email',
    'active',
    ...IMPORTED_USER_FIELDS,
  ]);
  if (!typeId) return { users, certificateType: null, certificates: [] };
  return {
    users,
    certificateType: await getOrgRow(context, 'certificate_types', typeId),
    certificates: await queryOrgRows(context, 'certificates')
      .where({ typeId })
      .select('userId', 'number', 'issuedOn', 'expiresOn'),
  };
}

async function saveBatch(context, changes) {
  const { db, now, input } = context;
  const { orgId } = context.actor;
  const users = [];
  const newUsers = [];
  const certificates = [];
  for (const { user: values, storedUser, certificate } of changes) {
    const user = { ...values, id: storedUser?.id ?? randomUUID(), orgId };
    users.push(user);
    if (!storedUser) newUsers.push(user);
    if (certificate) {
      certificates.push({
        ...certificate,
        id: randomUUID(),
        orgId,
        userId: user.id,
        createdAt: now,
        receivedAt: now,
      });
    }
  }
  await upsertUsers(db, users);
  await insertCertificates(db, certificates);
  if (input.invite) await sendInvitations(context, newUsers);
  context.invalidateTopics([ORGANISATION_TOPIC]);
}

const serialiseChange = ({ row, user, storedUser, changedFields, certificate }) => ({
  row,
  isNew: !storedUser,
  name: user.name,
  email: user.email,
  role: user.role,
  phone: user.phone,
  tabardNumber: user.tabardNumber,
  previous: storedUser && Object.fromEntries(changedFields.map((key) => [key, storedUser[key]])),
  certificate: certificate && { number: certificate.number, expiresOn: certificate.expiresOn },
});

export async function importStaff(context) {
  const { actor, now, input } = context;
  const { records, ignoredColumns, ignoredSheets } = context.prepared;
  if (!input.dryRun) await lockOrganisation(context);
  const storedState = await loadStoredState(context);
  const today = getLondonDate(now);
  const { changes, problems } = planImport(records, { ...storedState, actor, today });

  const created = changes.filter((change) => !change.storedUser).length;
  const summary = {
    created,
    updated: changes.length - created,
    unchanged: records.length - changes.length - problems.length,
    problems,
    hasCertificates: records.some(hasCertificate),
    ignoredColumns,
    ignoredSheets,
  };
  if (input.dryRun) return { ...summary, changes: changes.map(serialiseChange) };

  for (let offset = 0; offset < changes.length; offset += BATCH_SIZE) {
    await saveBatch(context, changes.slice(offset, offset + BATCH_SIZE));
  }
  await assertActiveAdminExists(context);
  return summary;
}

export const getImportTemplate = () =>
  new FileResponse({
    contentType: 'text/csv',
    fileName: 'staff-template.csv',
    body: `${Papa.BYTE_ORDER_MARK}${Papa.unparse([TEMPLATE_HEADINGS])}\r\n`,
  });
