import express from 'express';
import { groupBy } from '../../rules/collections.js';
import { UUID_PATTERN } from '../../rules/schemas/fields.js';
import { toIso } from '../../rules/time.js';
import { authenticateRequest } from './authenticate.js';
import { ApiError } from './errors.js';
import { ORGANISATION_TOPIC } from './revisions.js';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** Replaces each malformed id with NIL_UUID, so it is safe in SQL until the router rejects it. */
function parsePathParams(request) {
  const params = { ...request.params };
  const idNames = Object.keys(params).filter((name) => name === 'id' || name.endsWith('Id'));
  for (const name of idNames) {
    params[name] = UUID_PATTERN.test(params[name]) ? params[name].toLowerCase() : NIL_UUID;
  }
  return params;
}

async function authoriseRequest(context, route, request) {
  const topics = route.getTopics && [
    ORGANISATION_TOPIC,
    ...route.getTopics(context.params, request),
  ];
  const actor = await authenticateRequest(context, request, topics);
  if (!route.roles.includes(actor.role)) throw new ApiError('forbidden');
  if (route.isRateLimited) {
    await context.services.rateLimiters.requestsBySession.consumePoint(actor.sessionId);
  }
  return actor;
}

function createExpressRouter(routes, services) {
  const router = express.Router();
  for (const route of routes) {
    router[route.method.toLowerCase()](route.path, async (request, response) => {
      const now = response.locals.now ?? toIso(services.getTime());
      const context = { services, db: services.db, now, params: parsePathParams(request) };
      if (!route.isPublic) context.actor = await authoriseRequest(context, route, request);
      if (Object.values(context.params).includes(NIL_UUID)) throw new ApiError('not_found');
      await route.handleRequest(context, request, response);
    });
  }
  return router;
}

const getFirstSegment = (path) => path.split('/', 2)[1];

/** Express tries its routes one by one, so they are first partitioned by their first segment. */
export function createRouter(routes, services) {
  const routersBySegment = new Map();
  for (const [segment, group] of groupBy(routes, (route) => getFirstSegment(route.path))) {
    routersBySegment.set(segment, createExpressRouter(group, services));
  }
  return (request, response, next) => {
    const router = routersBySegment.get(getFirstSegment(request.path));
    return router ? router(request, response, next) : next();
  };
}
