import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

// Regenerates the PNG icons after a change to assets/logo.svg.

const logo = await readFile('assets/logo.svg', 'utf8');
// Android masks all but the central two thirds of an adaptive icon.
const foreground = logo.replace(/<rect.*?\/>/, '').replace('0 0 100 100', '-15 -15 130 130');

const ICONS = [
  ['assets/icon.png', logo, 1024],
  ['assets/favicon.png', logo, 48],
  ['assets/adaptive-icon.png', foreground, 1024],
  ['assets/splash.png', foreground, 1024],
  ['public/icon-192.png', logo, 192],
  ['public/icon-512.png', logo, 512],
];

for (const [outputPath, svg, sizePx] of ICONS) {
  await sharp(Buffer.from(svg)).resize(sizePx).png({ palette: true }).toFile(outputPath);
}
