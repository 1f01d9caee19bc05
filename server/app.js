import { constants } from 'node:zlib';
import compression from 'compression';
import express from 'express';
import { routes } from './features/index.js';
import { createSessionLoader } from './http/authenticate.js';
import { createErrorHandler } from './http/errorHandler.js';
import { ApiError } from './http/errors.js';
import { createApiHeaders, createPageHeaders } from './http/headers.js';
import { createRateLimiters } from './http/rateLimiters.js';
import { createRouter } from './http/router.js';
import { createWebAppRouter } from './http/webApp.js';

const COMPRESSION_OPTIONS = {
  // A smaller body fits in TCP's initial congestion window, so compressing it saves no round trip.
  threshold: '14kb',
  level: 1,
  chunkSize: 256 * 1024,
  brotli: { chunkSize: 256 * 1024, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

function rejectUnknownRoute() {
  throw new ApiError('not_found', 'No route matches this method and path.');
}

/** `dependencies` is `{ settings, log, db, mailer, pushChannel, getTime, webRoot }`. */
export function createApp(dependencies) {
  const services = {
    ...dependencies,
    rateLimiters: createRateLimiters(dependencies.db),
    sessionLoader: createSessionLoader(dependencies.db),
  };
  const apiRoutes = routes.filter((route) => !route.mountAtRoot);
  const rootRoutes = routes.filter((route) => route.mountAtRoot);

  const app = express();
  app.set('trust proxy', services.settings.trustProxy);
  app.set('etag', false);
  app.disable('x-powered-by');

  app.use(
    '/api',
    createApiHeaders(services.getTime),
    compression(COMPRESSION_OPTIONS),
    createRouter(apiRoutes, services),
    rejectUnknownRoute,
  );
  app.use(createPageHeaders(services.settings));
  app.use(createRouter(rootRoutes, services));
  if (services.webRoot) app.use(createWebAppRouter(services.webRoot));
  app.use(createErrorHandler(services.log));
  return app;
}
