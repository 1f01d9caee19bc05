import {
  applyTextStyle,
  COLOURS,
  CONTENT_WIDTH,
  drawParagraph,
  drawRule,
  ensureSpace,
  MARGIN,
} from './document.js';

const PADDING = 4;
const NOTE_INDENT = 14;
const NOTE_LINE_HEIGHT = 16;

export const toLine = (text, colour = 'second') => text && { text, colour };

/** A cell is one line or an array of lines. A line is falsy, a string or `{ text, ...style }`. */
const toLines = (cell) =>
  [cell]
    .flat()
    .filter(Boolean)
    .map((line) => ({ variant: 'cell', ...(typeof line === 'string' ? { text: line } : line) }));

function measureRow(doc, cells, weights) {
  const totalWeight = weights.reduce((total, weight) => total + weight);
  let x = MARGIN + PADDING;
  let height = 0;
  const lines = cells.flatMap((cell, index) => {
    const width = (weights[index] / totalWeight) * CONTENT_WIDTH - 2 * PADDING;
    let offsetY = PADDING;
    const cellLines = toLines(cell).map((line) => {
      const placedLine = { ...line, x, offsetY, width };
      offsetY += applyTextStyle(doc, line).heightOfString(line.text, { width });
      return placedLine;
    });
    x += width + 2 * PADDING;
    height = Math.max(height, offsetY + PADDING / 2);
    return cellLines;
  });
  return { lines, height };
}

function drawRow(doc, { lines, height }, fill) {
  const top = doc.y;
  if (fill) doc.rect(MARGIN, top, CONTENT_WIDTH, height).fill(COLOURS[fill]);
  for (const line of lines) {
    applyTextStyle(doc, line).text(line.text, line.x, top + line.offsetY, { width: line.width });
  }
  doc.y = top + height;
}

/**
 * `columns` maps each heading to its relative width. Each of `rows` is `{ cells, group, notes }`.
 * `group` titles a run of rows, and `notes` are lines of any length below the row. Headings and
 * group titles repeat on each page, which PDFKit's own tables do not support.
 */
export function drawTable(doc, columns, rows) {
  const weights = Object.values(columns);
  const headings = Object.keys(columns).map((text) => ({
    text,
    variant: 'cellStrong',
    colour: 'second',
  }));
  const headerLayout = measureRow(doc, headings, weights);

  for (const [index, { cells, group, notes }] of rows.entries()) {
    const layout = measureRow(doc, cells, weights);
    const groupLayout = group && measureRow(doc, [{ text: group, variant: 'cellStrong' }], [1]);
    const requiredHeight = layout.height + (groupLayout?.height ?? 0) + NOTE_LINE_HEIGHT;
    const needsHeader = ensureSpace(doc, requiredHeight) || index === 0;
    if (needsHeader) {
      drawRow(doc, headerLayout);
      drawRule(doc, 'brand');
    }
    if (group && (needsHeader || group !== rows[index - 1].group))
      drawRow(doc, groupLayout, 'tint');

    drawRow(doc, layout);
    for (const { text, ...style } of toLines(notes)) {
      drawParagraph(doc, text, { ...style, indent: NOTE_INDENT, spaceAfter: PADDING });
    }
    drawRule(doc);
  }
}
