import { once } from 'node:events';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { request as sendHttpRequest } from 'node:http';
import { join } from 'node:path';
import express from 'express';
import { createWebAppRouter } from '../../server/http/webApp.js';

export const NEW_RELEASE_SELECTOR = 'meta[name="new-release"]';

async function replaceInFile(filePath, pattern, replacement) {
  await writeFile(filePath, (await readFile(filePath, 'utf8')).replace(pattern, replacement));
}

/** Serves a copy of the web build from `webRoot`, and forwards API requests to `apiServer`. */
export async function startReleaseServer(apiServer, webRoot) {
  await cp('dist', webRoot, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });

  function forwardRequest(request, response) {
    if (!releaseServer.isApiAvailable) return response.sendStatus(502);
    const { method, headers, originalUrl } = request;
    const upstream = sendHttpRequest(apiServer.url + originalUrl, { method, headers }, (reply) =>
      reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    );
    return request.pipe(upstream).on('error', () => response.destroy());
  }

  const app = express().use('/api', forwardRequest).use(createWebAppRouter(webRoot));
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  const releaseServer = {
    url: `http://localhost:${httpServer.address().port}`,
    isApiAvailable: true,
    async publishRelease() {
      await replaceInFile(join(webRoot, 'index.html'), '</head>', '<meta name="new-release">$&');
      const revisionPattern = /url:"index\.html",revision:"/;
      await replaceInFile(join(webRoot, 'service-worker.js'), revisionPattern, '$&new');
    },
    stop: () => httpServer.close().closeAllConnections(),
  };
  return releaseServer;
}
