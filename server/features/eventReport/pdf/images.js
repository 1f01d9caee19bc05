import { DEFAULT_PLAN_SIZE } from '../../../../rules/plans.js';
import { applyTextStyle, COLOURS } from './document.js';

const GRID_CELL_COUNT = 10;

/** Returns `loadImage(fileId)`, which embeds each file once. It resolves to null if there is no image. */
export function createImageLoader(doc, loadBytes) {
  const imagesById = new Map();

  return async function loadImage(fileId) {
    if (!fileId) return null;
    if (!imagesById.has(fileId)) {
      const bytes = await loadBytes(fileId);
      imagesById.set(fileId, bytes && doc.openImage(bytes));
    }
    return imagesById.get(fileId);
  };
}

/** The largest rectangle with the aspect ratio of `width` and `height` at the top left of `box`. */
function fitInBox(box, { width, height }) {
  const scale = Math.min(box.width / width, box.height / height);
  return { ...box, width: width * scale, height: height * scale };
}

/** Returns the rectangle that `image` occupies. */
export function drawImage(doc, image, box) {
  const { x, y, width, height } = fitInBox(box, image);
  doc.image(image, x, y, { width, height }).rect(x, y, width, height).stroke(COLOURS.edge);
  return { x, y, width, height };
}

export function drawImagePlaceholder(doc, message, { x, y, width, height }) {
  doc.rect(x, y, width, height).fill(COLOURS.tint);
  applyTextStyle(doc, { variant: 'cell', colour: 'second' });
  doc.text(message, x, y + height / 2, { width, align: 'center', baseline: 'middle' });
}

function drawGrid(doc, box) {
  const { widthPx, heightPx } = DEFAULT_PLAN_SIZE;
  const { x, y, width, height } = fitInBox(box, { width: widthPx, height: heightPx });
  for (let index = 0; index <= GRID_CELL_COUNT; index += 1) {
    const fraction = index / GRID_CELL_COUNT;
    doc.moveTo(x + width * fraction, y).lineTo(x + width * fraction, y + height);
    doc.moveTo(x, y + height * fraction).lineTo(x + width, y + height * fraction);
  }
  doc.stroke(COLOURS.edge);
  return { x, y, width, height };
}

/** Draws `planImage`, or a grid if it is null, and marks the fractional position `pin`. */
export function drawPinnedPlan(doc, planImage, pin, box) {
  const plan = planImage ? drawImage(doc, planImage, box) : drawGrid(doc, box);
  const x = plan.x + pin.x * plan.width;
  const y = plan.y + pin.y * plan.height;
  // Concentric circles stay visible on any plan, and in black and white.
  for (const [index, radius] of [7.5, 6, 4, 2.5].entries()) {
    doc.circle(x, y, radius).fill(index % 2 === 0 ? 'white' : COLOURS.danger);
  }
}
