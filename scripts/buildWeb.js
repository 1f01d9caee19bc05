import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { MEGABYTE } from '../rules/limits.js';
import { CONTENT_HASH_PATTERN } from '../server/http/webApp.js';
import { runExpo } from './expoCli.js';
import { copyVendorAssets } from './vendorAssets.js';

const OUTPUT_DIRECTORY = 'dist';
const COMPRESSIBLE_PATTERN = /\.(m?js|css|json|svg|ttf|wasm)$/;
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function writeCompressedCopies(relativePath) {
  const filePath = join(OUTPUT_DIRECTORY, relativePath);
  const bytes = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(bytes, BROTLI_OPTIONS));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(bytes));
}

await copyVendorAssets();
await runExpo(['export', '--platform=web', `--output-dir=${OUTPUT_DIRECTORY}`]);

await generateSW({
  globDirectory: OUTPUT_DIRECTORY,
  globPatterns: ['**/*'],
  // Replaces the default, which ignores the fonts that Expo exports under assets/node_modules.
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: 10 * MEGABYTE,
  // Chromium reuses a script's compiled code only if it is cached under its unaltered URL.
  dontCacheBustURLsMatching: CONTENT_HASH_PATTERN,
  swDest: join(OUTPUT_DIRECTORY, 'service-worker.js'),
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(api|health|\.well-known)(\/|$)/],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
  importScripts: ['claim-clients.js'],
});

const outputPaths = await readdir(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all(
  outputPaths.filter((path) => COMPRESSIBLE_PATTERN.test(path)).map(writeCompressedCopies),
);
