const isReliedOnBy = (certificate, entry) =>
  entry.detail.licence.items.some((item) => item.certificateId === certificate.id);

/**
 * Whether `certificate` was received by `at`, or one of `attendanceEntries` that predates its receipt
 * relied on it. `createdAt` comes from the device, so it is not enough to change the past.
 */
export const isCertificateOnRecord = (certificate, attendanceEntries, at) =>
  certificate.receivedAt <= at ||
  attendanceEntries.some(
    (entry) => entry.occurredAt < certificate.receivedAt && isReliedOnBy(certificate, entry),
  );
