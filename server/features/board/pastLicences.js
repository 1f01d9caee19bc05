import { getEffectiveEntries } from '../../../rules/attendance.js';
import { getDistinctValues, groupBy, indexById } from '../../../rules/collections.js';
import { evaluateLicence, getRequiredTypes } from '../../../rules/licences.js';
import { isCertificateOnRecord } from '../certificates/receipts.js';
import {
  selectPastCertificates,
  selectPastCertificateTypes,
  selectPastRequirements,
} from './pastQueries.js';

/** An offline phone sends a new certificate only when it sends the entries that rely on it. */
function listLateCertificateIds(attendance, at) {
  const items = attendance
    .filter((entry) => entry.receivedAt > at)
    .flatMap((entry) => entry.detail.licence.items);
  return getDistinctValues(items.map((item) => item.certificateId));
}

const listLicenceTypes = ({ items }) =>
  items.map(({ typeId, typeName }) => ({ id: typeId, name: typeName }));

/** The types that the booked post required, according to the assignment's latest entry there. */
function listRecordedTypes({ postId, bookedAt, licence, entries }) {
  const latestEntry = getEffectiveEntries(entries).findLast(
    ({ detail, occurredAt }) => detail.postId === postId && occurredAt >= bookedAt,
  );
  return listLicenceTypes(latestEntry?.detail.licence ?? licence);
}

/** Returns `(assignment, basis) => licence` as of `at`. `attendance` is the entries up to `at`. */
export async function loadPastLicenceEvaluator(db, { orgId, at, userIds, postIds, attendance }) {
  const includedIds = listLateCertificateIds(attendance, at);
  const certificates = await selectPastCertificates(db, { at, userIds, includedIds });
  const certificatesByUser = groupBy(certificates, (certificate) => certificate.userId);
  const [{ types }] = await selectPastCertificateTypes(db, { orgId, at });
  const postsById = indexById(await selectPastRequirements(db, { orgId, at, postIds }));

  function listRequiredTypes(assignment, arrival) {
    const post = postsById.get(assignment.postId);
    const bookedTypes = post ? getRequiredTypes(types, post) : listRecordedTypes(assignment);
    if (!arrival || arrival.postId === assignment.postId) return bookedTypes;

    const arrivalPost = postsById.get(arrival.postId);
    const arrivalTypes = arrivalPost
      ? getRequiredTypes(types, arrivalPost)
      : listLicenceTypes(arrival.detail.licence);
    return [...indexById([...bookedTypes, ...arrivalTypes]).values()];
  }

  function listCertificates({ userId, entries }) {
    const userCertificates = certificatesByUser.get(userId) ?? [];
    if (userCertificates.every(({ receivedAt }) => receivedAt <= at)) return userCertificates;
    const effectiveEntries = getEffectiveEntries(entries);
    return userCertificates.filter((certificate) =>
      isCertificateOnRecord(certificate, effectiveEntries, at),
    );
  }

  return (assignment, { finalEntry, date, arrival }) =>
    finalEntry
      ? finalEntry.detail.licence
      : evaluateLicence(date, listRequiredTypes(assignment, arrival), listCertificates(assignment));
}
