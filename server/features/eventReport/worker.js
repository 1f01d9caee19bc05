import { once } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import { buildReportModel } from './model.js';
import { createDocument, endDocument } from './pdf/document.js';
import { createImageLoader } from './pdf/images.js';
import { drawBriefings, drawHeadcounts, drawPreChecks } from './sections/checks.js';
import { drawConcerns } from './sections/concerns.js';
import { drawAmendments, drawLicenceExceptions } from './sections/exceptions.js';
import { drawStaffing } from './sections/staffing.js';
import { drawProvenance, drawSignOffs, drawSummary } from './sections/summary.js';

// The worker thread of render.js. It writes the PDF to its stdout.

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

async function requestImageBytes(fileId) {
  parentPort.postMessage(fileId);
  const [bytes] = await once(parentPort, 'message');
  return bytes && Buffer.from(bytes);
}

const { entryBatches, ...facts } = workerData;
const entries = entryBatches.flatMap((batch) => JSON.parse(batch));
const doc = createDocument(facts);
const report = {
  ...facts,
  ...buildReportModel(facts.event, entries, facts.now),
  loadImage: createImageLoader(doc, requestImageBytes),
};
doc.pipe(process.stdout);
for (const drawSection of SECTIONS) await drawSection(doc, report);
endDocument(doc);
