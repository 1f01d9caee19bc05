import { existsSync } from 'node:fs';
import { join } from 'node:path';
import express from 'express';
import expressStaticGzip from 'express-static-gzip';

export const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;

function setCacheHeader(response, filePath) {
  const isImmutable = CONTENT_HASH_PATTERN.test(filePath);
  const cacheControl = isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache';
  response.setHeader('Cache-Control', cacheControl);
}

/** Serves the web build in `webRoot`, if it exists. Paths with no extension serve index.html. */
export function createWebAppRouter(webRoot) {
  const router = express.Router();
  if (!existsSync(join(webRoot, 'index.html'))) return router;

  router.use(
    expressStaticGzip(webRoot, {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: { setHeaders: setCacheHeader, redirect: false },
    }),
  );
  router.get(/^[^.]*$/, (request, response) => {
    response.sendFile('index.html', { root: webRoot, headers: { 'Cache-Control': 'no-cache' } });
  });
  return router;
}
