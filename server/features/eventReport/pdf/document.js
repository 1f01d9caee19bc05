import { createRequire } from 'node:module';
import PDFDocument from 'pdfkit';
import { formatDateWithYear } from '../../../../rules/time.js';

export const MARGIN = 44;
export const CONTENT_WIDTH = 595.28 - 2 * MARGIN;
const FOOTER_HEIGHT = 14;
// Enough for a heading and the first rows below it, so that no heading ends a page.
const MIN_SECTION_HEIGHT = 110;

export const COLOURS = {
  strong: '#110E11',
  second: '#55555F',
  brand: '#14284B',
  caution: '#9A5B00',
  danger: '#B00E0E',
  edge: '#D5D7DE',
  tint: '#F4F5F7',
};

// PDF's built-in fonts lack Welsh and Polish letters such as ŵ and ł.
const resolveFont = (weight) =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);
const FONT_PATHS = { regular: resolveFont('400Regular'), bold: resolveFont('600SemiBold') };

const TEXT_VARIANTS = {
  title: { font: 'bold', size: 22 },
  figure: { font: 'bold', size: 17 },
  heading: { font: 'bold', size: 13 },
  body: { font: 'regular', size: 9.5 },
  bodyStrong: { font: 'bold', size: 9.5 },
  cell: { font: 'regular', size: 8 },
  cellStrong: { font: 'bold', size: 8 },
};

export function createDocument({ event, organisation, now }) {
  const doc = new PDFDocument({
    size: 'A4',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: MARGIN + FOOTER_HEIGHT },
    // A paragraph can add pages by itself. They stay editable until they have a footer.
    bufferPages: true,
    lang: 'en-GB',
    displayTitle: true,
    info: {
      Title: `Event report: ${event.name}, ${formatDateWithYear(event.date)}`,
      Author: organisation.name,
      Creator: 'Tabard',
      CreationDate: new Date(now),
    },
  });
  for (const [name, path] of Object.entries(FONT_PATHS)) doc.registerFont(name, path);
  return doc.lineGap(1.5).lineWidth(0.5);
}

export function applyTextStyle(doc, { variant = 'body', colour = 'strong' }) {
  const { font, size } = TEXT_VARIANTS[variant];
  return doc.font(font).fontSize(size).fillColor(COLOURS[colour]);
}

/** Adds footers and streams the pages drawn so far. `pageCount` is known only for the last page. */
function sendBufferedPages(doc, pageCount) {
  const { start, count } = doc.bufferedPageRange();
  for (let pageNumber = start + 1; pageNumber <= start + count; pageNumber += 1) {
    const y = doc.switchToPage(pageNumber - 1).height - MARGIN;
    const label = `Page ${pageNumber} · ${pageNumber === pageCount ? 'End of report' : 'Continues'}`;
    // An explicit height stops text in the bottom margin from starting a new page.
    const options = { width: CONTENT_WIDTH, height: FOOTER_HEIGHT };
    applyTextStyle(doc, { variant: 'cell', colour: 'second' })
      .text(doc.info.Title, MARGIN, y, { ...options, width: CONTENT_WIDTH * 0.75, ellipsis: true })
      .text(label, MARGIN, y, { ...options, align: 'right' });
  }
  doc.flushPages();
}

/** Starts a new page unless `height` points remain on this one. Returns whether it did. */
export function ensureSpace(doc, height) {
  if (doc.y + height <= doc.page.maxY()) return false;
  sendBufferedPages(doc);
  doc.addPage();
  return true;
}

/** Draws `text` across the page, continuing on further pages if necessary. */
export function drawParagraph(doc, text, { indent = 0, spaceAfter = 4, ...style } = {}) {
  // The font draws a tab or a carriage return as a missing glyph.
  const printableText = text.replace(/[^\S\n]/g, ' ');
  const options = { width: CONTENT_WIDTH - indent };
  applyTextStyle(doc, style).text(printableText, MARGIN + indent, doc.y, options);
  doc.y += spaceAfter;
}

export function drawRule(doc, colour = 'edge') {
  doc
    .moveTo(MARGIN, doc.y)
    .lineTo(MARGIN + CONTENT_WIDTH, doc.y)
    .stroke(COLOURS[colour]);
}

export function drawHeading(doc, title, description, minHeight = MIN_SECTION_HEIGHT) {
  doc.y += 20;
  ensureSpace(doc, minHeight);
  doc.outline.addItem(title);
  drawParagraph(doc, title, { variant: 'heading', colour: 'brand' });
  if (description) drawParagraph(doc, description, { colour: 'second', spaceAfter: 6 });
}

export function endDocument(doc) {
  const { start, count } = doc.bufferedPageRange();
  sendBufferedPages(doc, start + count);
  doc.end();
}
