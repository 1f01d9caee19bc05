import { getEffectiveEntries } from '../../../rules/attendance.js';
import { getDistinctValues, groupBy, indexById } from '../../../rules/collections.js';
import { evaluateLicence, getRequiredTypes } from '../../../rules/licences.js';
import { getLicenceBasis } from './licenceBasis.js';
import {
  selectPastCertificates,
  selectPastCertificateTypes,
  selectPastRequirements,
} from './pastQueries.js';

/** An offline phone sends a new certificate only when it sends the entries that rely on it. */
function listLateCertificateIds(attendance, at) {
  const items = attendance
    .filter((entry) => entry.receivedAt > at)
    .flatMap((entry) => entry.snapshot.licence.items);
  return getDistinctValues(items.map((item) => item.certificateId));
}

/** The types that the booked post required, according to the assignment's latest entry there. */
function listRecordedTypes({ postId, bookedAt, licence }, entries) {
  const latestEntry = getEffectiveEntries(entries).findLast(
    ({ snapshot, occurredAt }) => snapshot.postId === postId && occurredAt >= bookedAt,
  );
  const { items } = latestEntry?.snapshot.licence ?? licence;
  return items.map(({ typeId, typeName }) => ({ id: typeId, name: typeName }));
}

/** Returns `(assignment, entries) => licence` as of `at`. `attendance` is the entries up to `at`. */
export async function loadPastLicenceEvaluator(db, { orgId, at, userIds, postIds, attendance }) {
  const includedIds = listLateCertificateIds(attendance, at);
  const certificates = await selectPastCertificates(db, { at, userIds, includedIds });
  const certificatesByUser = groupBy(certificates, (certificate) => certificate.userId);
  const [{ types }] = await selectPastCertificateTypes(db, { orgId, at });
  const postsById = indexById(await selectPastRequirements(db, { orgId, at, postIds }));

  return (assignment, entries) => {
    const { departure, date } = getLicenceBasis(assignment, entries, at);
    if (departure) return departure.snapshot.licence;
    const post = postsById.get(assignment.postId);
    const requiredTypes = post
      ? getRequiredTypes(types, post)
      : listRecordedTypes(assignment, entries);
    return evaluateLicence(date, requiredTypes, certificatesByUser.get(assignment.userId) ?? []);
  };
}
