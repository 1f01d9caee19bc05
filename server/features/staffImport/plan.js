import { groupBy } from '../../../rules/collections.js';
import { computeExpiry } from '../../../rules/licences.js';
import { formatDateWithYear } from '../../../rules/time.js';
import { normalisePhone } from './phones.js';

export const IMPORTED_USER_FIELDS = ['name', 'role', 'phone', 'tabardNumber'];
const NEW_USER_DEFAULTS = { role: 'steward', phone: null, tabardNumber: null };

export const hasCertificate = (record) =>
  Boolean(record.certificateNumber || record.expiresOn || record.issuedOn);

const normaliseNumber = (number) => number.replace(/[\s-]/g, '').toLowerCase();

/** Compares only the values that `record` has. */
function isSameCertificate(certificate, { certificateNumber, issuedOn, expiresOn }) {
  return (
    (!certificateNumber ||
      normaliseNumber(certificateNumber) === normaliseNumber(certificate.number)) &&
    (!issuedOn || issuedOn === certificate.issuedOn) &&
    (!expiresOn || expiresOn === certificate.expiresOn)
  );
}

/** Returns `{ certificate }` or `{ problem }`. */
function planCertificate({ certificateNumber, issuedOn, expiresOn }, type, today) {
  const computedExpiresOn = issuedOn ? computeExpiry(issuedOn, type) : (expiresOn ?? null);
  if (issuedOn > today) return { problem: 'The issue date can’t be in the future.' };
  if (expiresOn < issuedOn) return { problem: 'The expiry can’t be before the issue date.' };
  if (!issuedOn && !expiresOn && type.validityMonths) {
    return { problem: `${type.name} needs an expiry date or an issue date.` };
  }
  if (expiresOn && expiresOn !== computedExpiresOn && !type.allowOverride) {
    const expiry = computedExpiresOn ? formatDateWithYear(computedExpiresOn) : 'no expiry';
    return { problem: `The expiry of ${type.name} follows from its issue date: ${expiry}.` };
  }
  return {
    certificate: {
      typeId: type.id,
      number: certificateNumber ?? '',
      issuedOn: issuedOn ?? today,
      expiresOn: expiresOn ?? computedExpiresOn,
      computedExpiresOn,
    },
  };
}

function getChangedFields(record, storedUser) {
  const storedValues = { ...storedUser, phone: normalisePhone(storedUser?.phone ?? '') };
  return IMPORTED_USER_FIELDS.filter((field) => {
    // An empty "Surname" cell must not shorten a stored name.
    if (field === 'name' && storedUser && record.isNamePartial) return false;
    return field in record && record[field] !== storedValues[field];
  });
}

function findAccountProblem(record, storedUser, actor) {
  if (!storedUser) return record.name ? null : `The name is missing for ${record.email}.`;
  if (!storedUser.active) {
    return `${storedUser.name}’s account is deactivated. Reactivate it in Accounts, or delete this row.`;
  }
  if (storedUser.id === actor.id && record.role && record.role !== storedUser.role) {
    return 'This is your own admin account, and an import can’t change your role.';
  }
  return null;
}

/**
 * Compares `records` with the stored `users` and their `certificates` of `certificateType`.
 * Returns `problems`, and `changes` as `{ row, storedUser, user, changedFields, certificate }`.
 */
export function planImport(records, { users, certificates, certificateType, actor, today }) {
  const usersByEmail = new Map(users.map((user) => [user.email, user]));
  const certificatesByUserId = groupBy(certificates, (certificate) => certificate.userId);
  const rowByEmail = new Map();

  function planRecord(record) {
    const { row, email } = record;
    if (record.problem) return record;
    if (rowByEmail.has(email)) {
      return { row, problem: `The e-mail ${email} is already on row ${rowByEmail.get(email)}.` };
    }
    rowByEmail.set(email, row);

    const storedUser = usersByEmail.get(email);
    const problem = findAccountProblem(record, storedUser, actor);
    if (problem) return { row, problem };

    const changedFields = getChangedFields(record, storedUser);
    const user = { ...NEW_USER_DEFAULTS, email, ...storedUser };
    for (const field of changedFields) user[field] = record[field];

    const storedCertificates = certificatesByUserId.get(storedUser?.id) ?? [];
    const hasNewCertificate =
      certificateType &&
      hasCertificate(record) &&
      !storedCertificates.some((certificate) => isSameCertificate(certificate, record));
    const certificatePlan = hasNewCertificate && planCertificate(record, certificateType, today);
    return { row, storedUser, user, changedFields, ...certificatePlan };
  }

  const plans = records.map(planRecord);
  return {
    changes: plans.filter(
      (plan) => !plan.problem && (plan.changedFields.length > 0 || plan.certificate),
    ),
    problems: plans
      .filter((plan) => plan.problem)
      .map(({ row, problem }) => ({ row, message: problem })),
  };
}
