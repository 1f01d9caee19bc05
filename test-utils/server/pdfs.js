import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';

/** Resolves to a PDF with one page for each of `pageTexts`. `options` are PDFKit's. */
export function createPdf(pageTexts = ['Keep the exits clear'], options = {}) {
  const document = new PdfDocument({ size: 'A4', autoFirstPage: false, ...options });
  for (const text of pageTexts) document.addPage().fontSize(28).text(text);
  document.end();
  return buffer(document);
}

/** Uploads a PDF, makes it the briefing of `event` and resolves to its file id. */
export async function attachBriefingPdf({ admin, event }, pageTexts) {
  const file = await admin.ok.uploadFile(await createPdf(pageTexts), { kind: 'briefing' });
  await admin.ok.patch(`/events/${event.id}`, { briefingFileId: file.id });
  return file.id;
}
