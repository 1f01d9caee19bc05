import { promisify } from 'node:util';
import express from 'express';
import { fieldWriteEnvelopeSchema, writeEnvelopeSchema } from '../../rules/schemas/envelope.js';
import { createObjectSchema } from '../../rules/schemas/fields.js';
import { limitConcurrency } from './concurrency.js';
import { sendResult } from './responses.js';
import { computeEtag, ORGANISATION_TOPIC } from './revisions.js';
import { commitWrite } from './transaction.js';
import { parseInput } from './validate.js';
import { buildProvenance, computeRequestHash, parseWriteRequest } from './writeRequest.js';

// Route factories. Each takes an `endpoint` ("METHOD /path"), options and `handler(context)`,
// which returns the response body. docs/architecture.md lists the options and context fields.

const EMPTY_SCHEMA = createObjectSchema({});
const parseSmallJsonBody = promisify(express.json({ limit: '64kb' }));
// Field writes share one queue, or a mass replay would pile up at the slowest of their routes.
const commitFieldWrite = limitConcurrency(commitWrite);

function defineRoute(endpoint, options, handleRequest) {
  if (!options.roles && !options.isPublic)
    throw new Error(`${endpoint}: options.roles is required`);
  const [method, path] = endpoint.split(' ');
  return { method, path, ...options, handleRequest };
}

/** A route that requires no authentication. */
export function definePublicRoute(endpoint, options, handler) {
  const route = { schema: EMPTY_SCHEMA, ...options, isPublic: true };
  return defineRoute(endpoint, route, async (context, request, response) => {
    await parseSmallJsonBody(request, response);
    const fields = request.method === 'POST' ? request.body : request.query;
    context.input = parseInput(route.schema, fields);
    context.ip = request.ip;
    await sendResult(response, await handler(context));
  });
}

/** A read-only route. With `options.getTopics`, it supports ETag polling: see revisions.js. */
export function defineReadRoute(endpoint, options, handler) {
  const runHandler = limitConcurrency(handler);
  return defineRoute(endpoint, options, async (context, request, response) => {
    if (options.getTopics) {
      const etag = computeEtag(context, request.originalUrl);
      response.setHeader('ETag', etag);
      // endsWith accepts the W/ prefix that a compressing proxy adds.
      if (request.headers['if-none-match']?.endsWith(etag)) return response.status(304).end();
    }
    context.input = options.schema ? parseInput(options.schema, request.query) : {};
    return sendResult(response, await runHandler(context));
  });
}

/**
 * A transactional route that is idempotent on clientId. By default it invalidates every poll in
 * the organisation. With `invalidatesOrganisation: false`, it invalidates only the caller's topic,
 * those of the entries it appends, and any passed to `context.invalidateTopics`.
 */
export function defineWriteRoute(endpoint, options, handler) {
  const { requiresClientId = true, invalidatesOrganisation = true } = options;
  const envelopeSchema = requiresClientId ? writeEnvelopeSchema : EMPTY_SCHEMA;
  const route = { schema: EMPTY_SCHEMA, envelopeSchema, ...options };
  const sharesQueue = route.envelopeSchema === fieldWriteEnvelopeSchema && !route.hasOwnQueue;
  const commitRouteWrite = sharesQueue ? commitFieldWrite : limitConcurrency(commitWrite);

  return defineRoute(endpoint, route, async (context, request, response) => {
    const { input, envelope, bytes } = await parseWriteRequest(route, request, response);
    const provenance = buildProvenance(context, envelope);
    const { clientId, lastServerTime } = envelope;
    Object.assign(context, { input, bytes, provenance, clientId, lastServerTime });

    const consumesClientId = requiresClientId && !input.dryRun;
    const requestHash = consumesClientId ? computeRequestHash(context, endpoint, envelope) : null;
    // Slow work runs before the transaction, so that it holds no pooled connection.
    if (route.prepare) context.prepared = await route.prepare(context);
    const topics = [invalidatesOrganisation ? ORGANISATION_TOPIC : context.actor.id];
    const writeOptions = { requestHash, topics, isAppendOnly: route.isAppendOnly?.(input) };
    response.type('json').send(await commitRouteWrite(context, writeOptions, handler));
  });
}

/** A write that a device may have queued offline. `context.provenance` holds its real time. */
export function defineFieldWriteRoute(endpoint, options, handler) {
  const fieldOptions = { envelopeSchema: fieldWriteEnvelopeSchema, invalidatesOrganisation: false };
  return defineWriteRoute(endpoint, { ...options, ...fieldOptions }, handler);
}
