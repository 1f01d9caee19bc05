import { buildEventFileName, MAX_REPORT_ENTRY_COUNT } from '../../../rules/exports.js';
import { formatNumber } from '../../../rules/schemas/fields.js';
import { getOrgRow } from '../../db/orgScope.js';
import { ApiError } from '../../http/errors.js';
import { issueExport } from '../exports/issue.js';
import { getRecordBoundary } from '../record/boundary.js';
import { sealForExport } from '../record/seals.js';
import { buildReportModel } from './model.js';
import { createDocument, endDocument } from './pdf/document.js';
import { createImageLoader } from './pdf/images.js';
import { countEntries, loadEntries } from './queries.js';
import { drawBriefings, drawHeadcounts, drawPreChecks } from './sections/checks.js';
import { drawConcerns } from './sections/concerns.js';
import { drawAmendments, drawLicenceExceptions } from './sections/exceptions.js';
import { drawStaffing } from './sections/staffing.js';
import { drawProvenance, drawSignOffs, drawSummary } from './sections/summary.js';

const SECTIONS = [
  drawSummary,
  drawSignOffs,
  drawStaffing,
  drawLicenceExceptions,
  drawAmendments,
  drawBriefings,
  drawPreChecks,
  drawHeadcounts,
  drawConcerns,
  drawProvenance,
];

async function drawReport(doc, report) {
  for (const drawSection of SECTIONS) await drawSection(doc, report);
  endDocument(doc);
}

export async function exportEventReport(context) {
  const { db, actor, now } = context;
  const event = await getOrgRow(context, 'events', context.params.id);
  const boundary = await getRecordBoundary(db, event.id);
  if ((await countEntries(db, boundary)) > MAX_REPORT_ENTRY_COUNT) {
    const message = `This event is over the report’s limit of ${formatNumber(MAX_REPORT_ENTRY_COUNT)} entries. The evidence CSV holds all of them.`;
    throw new ApiError('too_large', message);
  }

  const [entries, seal, venue, organisation] = await Promise.all([
    loadEntries(db, boundary),
    sealForExport(context, event, boundary),
    getOrgRow(context, 'venues', event.venueId),
    db('organisations').where({ id: actor.orgId }).first(),
  ]);
  const doc = createDocument({ event, organisation, now });
  const report = {
    ...buildReportModel(event, entries, now),
    ...{ event, venue, organisation, seal, now },
    issuedToName: actor.name,
    loadImage: createImageLoader(context, doc),
  };
  // Draws while the response streams. A failure aborts the download.
  drawReport(doc, report).catch((error) => doc.destroy(error));

  const fileName = buildEventFileName(event, 'report.pdf');
  return issueExport(context, { kind: 'report', fileName, chunks: doc, pendingSeal: seal });
}
