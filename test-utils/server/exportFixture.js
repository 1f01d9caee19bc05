import Papa from 'papaparse';
import { computeSha256 } from '../../server/hashing.js';
import { createEventFixture, toEventInstant } from './fixtures.js';

/** Returns one object per row of the CSV in `bytes`, keyed by column heading. */
export const parseCsv = (bytes) =>
  Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;

export const findSeal = (text) => /Seal: ([0-9a-f]{64})/.exec(text)[1];

/** Runs `modify(transaction)` with the append-only trigger off, as the table's owner could. */
export const tamperWithEntries = (db, modify) =>
  db.transaction(async (transaction) => {
    await transaction.raw('alter table entries disable trigger append_only');
    await modify(transaction);
    await transaction.raw('alter table entries enable trigger append_only');
  });

/** Appends `copyCount` copies of the first entry of `eventId`, directly through `db`. */
export const appendEntryCopies = (db, eventId, copyCount) =>
  db.raw(
    `insert into entries (id, "eventId", kind, action, "actorId", "actorName", "occurredAt",
      "receivedAt", flags, detail)
    select gen_random_uuid(), "eventId", kind, action, "actorId", "actorName", "occurredAt",
      "receivedAt", flags, detail
    from (select * from entries where "eventId" = ? order by number limit 1) first_entry,
      generate_series(1, ?)`,
    [eventId, copyCount],
  );

/** Extends createEventFixture with helpers that record attendance, export and check exports. */
export async function createExportFixture(server, options) {
  const fixture = await createEventFixture(server, options);
  const { admin, steward, event } = fixture;

  async function downloadFile(path) {
    return (await admin.get(path).responseType('blob').expect(200)).body;
  }
  const downloadEvidence = () => downloadFile(`/events/${event.id}/evidence.csv`);
  const checkDigest = (sha256) => admin.ok.get(`/exports/check?sha256=${sha256}`);

  /** Sets the clock to the London `time`, then sends `action` as `agent`. */
  function recordAttendance(shift, action, time, { agent = steward, dayOffset, ...body } = {}) {
    server.setTime(toEventInstant(time, dayOffset));
    return agent.ok.postFieldWrite('/attendance', { shiftId: shift.id, action, ...body });
  }

  /** Gives the steward a certificate of a new type that everyone requires. */
  async function addRequiredCertificate(certificate) {
    const type = { name: 'Door licence', validityMonths: 36, requiredForRole: true };
    const { id: typeId } = await admin.ok.post('/certificate-types', type);
    return steward.ok.postFieldWrite('/certificates', { typeId, ...certificate });
  }

  return {
    ...fixture,
    downloadFile,
    downloadEvidence,
    checkDigest,
    recordAttendance,
    addRequiredCertificate,
    getEvidenceRows: async () => parseCsv(await downloadEvidence()),
    checkFile: (bytes) => checkDigest(computeSha256(bytes)),
  };
}
