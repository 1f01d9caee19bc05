import { buildEventFileName, MAX_REPORT_ENTRY_COUNT } from '../../../rules/exports.js';
import { formatNumber } from '../../../rules/schemas/fields.js';
import { getOrgRow } from '../../db/orgScope.js';
import { ApiError } from '../../http/errors.js';
import { issueExport } from '../exports/issue.js';
import { getRecordBoundary } from '../record/boundary.js';
import { sealForExport } from '../record/seals.js';
import { countEntries, loadEntryBatches } from './queries.js';
import { renderReport } from './render.js';

export async function exportEventReport(context) {
  const { db, actor, now } = context;
  const event = await getOrgRow(context, 'events', context.params.id);
  const boundary = await getRecordBoundary(db, event.id);
  if ((await countEntries(db, boundary)) > MAX_REPORT_ENTRY_COUNT) {
    const message = `This event is over the report’s limit of ${formatNumber(MAX_REPORT_ENTRY_COUNT)} entries. The evidence CSV holds all of them.`;
    throw new ApiError('too_large', message);
  }

  const [entryBatches, seal, venue, organisation] = await Promise.all([
    loadEntryBatches(db, boundary),
    sealForExport(context, event, boundary),
    getOrgRow(context, 'venues', event.venueId),
    db('organisations').where({ id: actor.orgId }).first(),
  ]);
  const facts = { event, venue, organisation, seal, now, issuedToName: actor.name };
  const chunks = renderReport(context, { ...facts, entryBatches });
  const fileName = buildEventFileName(event, 'report.pdf');
  return issueExport(context, { kind: 'report', fileName, chunks, pendingSeal: seal });
}
