import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { bytesToHex } from '@noble/hashes/utils.js';
import { buildEventFileName, buildHoursFileName, isCompleteExport } from '../../rules/exports';
import { RequestError } from './RequestError';

export const evidenceSummaryQuery = {
  name: 'evidenceSummary',
  getPath: ({ eventId }) => `/events/${eventId}/evidence`,
  pollMs: 30_000,
  isPersisted: false,
};

export const hoursQuery = {
  name: 'hours',
  getPath: ({ from, to }) => `/hours?from=${from}&to=${to}`,
  isPersisted: false,
};

const describeEventFile = (kind, suffix) => (event) => ({
  kind,
  path: `/events/${event.id}/${suffix}`,
  fileName: buildEventFileName(event, suffix),
});

// Each returns the `{ kind, path, fileName }` of a file that the server can export.
export const describeEvidenceFile = describeEventFile('evidence', 'evidence.csv');
export const describeReportFile = describeEventFile('report', 'report.pdf');
export const describeHoursFile = (range) => ({
  kind: 'hours',
  path: `/hours.csv?from=${range.from}&to=${range.to}`,
  fileName: buildHoursFileName(range),
});

export async function downloadExport(sendRequest, { kind, path }) {
  const { body } = await sendRequest({ path, isBinary: true });
  if (!isCompleteExport(kind, body)) {
    const message = 'The download was cut short, so nothing was saved. Try again.';
    throw new RequestError(message, { code: 'truncated' });
  }
  return body;
}

export async function fetchDigestCheck(sendRequest, sha256) {
  const { body } = await sendRequest({ path: '/exports/check', params: { sha256 } });
  return body;
}

/** Hashes `bytes` on the device, so the file itself is never uploaded. */
export async function fetchFileCheck(sendRequest, bytes) {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes);
  return fetchDigestCheck(sendRequest, bytesToHex(new Uint8Array(hash)));
}
