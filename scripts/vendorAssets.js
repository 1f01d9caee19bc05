import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const OUTPUT_DIRECTORY = 'public/vendor';

const require = createRequire(import.meta.url);
const pdfjsDirectory = dirname(require.resolve('pdfjs-dist/package.json'));
const requireFromDetector = createRequire(require.resolve('barcode-detector'));

// The legacy build of PDF.js supports the older browsers that stewards' phones may have.
const SOURCES_BY_OUTPUT_PATH = {
  'pdfjs/pdf.min.mjs': join(pdfjsDirectory, 'legacy/build/pdf.min.mjs'),
  'pdfjs/pdf.worker.min.mjs': join(pdfjsDirectory, 'legacy/build/pdf.worker.min.mjs'),
  'pdfjs/standard_fonts': join(pdfjsDirectory, 'standard_fonts'),
  'pdfjs/wasm': join(pdfjsDirectory, 'wasm'),
  'zxing/zxing_reader.wasm': requireFromDetector.resolve('zxing-wasm/reader/zxing_reader.wasm'),
};

/** Copies the files that the web app's PDF and QR readers load at run time, so no CDN is needed. */
export async function copyVendorAssets() {
  for (const [outputPath, sourcePath] of Object.entries(SOURCES_BY_OUTPUT_PATH)) {
    await cp(sourcePath, join(OUTPUT_DIRECTORY, outputPath), { recursive: true });
  }
}
