import { getOrgRow, queryOrgRows } from '../../db/orgScope.js';
import { verifySeals } from '../record/seals.js';

export const serialiseExport = ({ id, kind, fileName, issuedToName, issuedAt }) => ({
  id,
  kind,
  fileName,
  issuedToName,
  issuedAt,
});

export const serialiseSeal = ({ id, source, sha256, entryCount, sealedAt }) => ({
  id,
  source,
  sha256,
  entryCount,
  sealedAt,
});

async function checkRecord(context, seal) {
  const event = await getOrgRow(context, 'events', seal.eventId);
  const { seals, isIntact, alteredFileIds } = await verifySeals(context.db, event.id);
  const [{ count: laterEntryCount }] = await context
    .db('entries')
    .where({ eventId: event.id })
    .where('number', '>', seal.lastEntryNumber)
    .count();
  return {
    eventId: event.id,
    eventName: event.name,
    eventDate: event.date,
    isIntact,
    sealCount: seals.length,
    brokenSeals: seals.filter(({ isMatch }) => !isMatch).map(serialiseSeal),
    alteredFileIds,
    laterEntryCount,
  };
}

/** `input.sha256` is the digest of a file, or a seal. Each part of the result may be null. */
export async function checkExport(context) {
  const { sha256 } = context.input;
  const issuedExport = await queryOrgRows(context, 'exports')
    .where({ sha256 })
    .orderBy('issuedAt')
    .first();
  const seal = await queryOrgRows(context, 'seals')
    .where(issuedExport ? { id: issuedExport.sealId } : { sha256 })
    .orderBy('sealedAt')
    .first();
  return {
    export: issuedExport ? serialiseExport(issuedExport) : null,
    seal: seal ? serialiseSeal(seal) : null,
    record: seal ? await checkRecord(context, seal) : null,
  };
}
