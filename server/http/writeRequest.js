import { promisify } from 'node:util';
import express from 'express';
import { resolveTimestamps } from '../../rules/clockSkew.js';
import { MEGABYTE } from '../../rules/limits.js';
import { computeSha256 } from '../hashing.js';
import { parseInput } from './validate.js';

// Fits a rota save of LIMITS.shiftsPerSave shifts, even with every field that was read.
const parseJsonBody = promisify(express.json({ limit: 4 * MEGABYTE }));

/**
 * Returns `{ input, envelope, bytes }`. If the route has `getMaxBytes`, the body is a file and
 * the other fields are read from the query string.
 */
export async function parseWriteRequest(route, request, response) {
  if (!route.getMaxBytes) await parseJsonBody(request, response);
  const fields = route.getMaxBytes ? request.query : request.body;
  const input = parseInput(route.schema, fields);
  const envelope = parseInput(route.envelopeSchema, fields);
  if (!route.getMaxBytes) return { input, envelope };

  const parseRawBody = promisify(
    express.raw({ type: () => true, limit: route.getMaxBytes(input) }),
  );
  await parseRawBody(request, response);
  return { input, envelope, bytes: request.body ?? Buffer.alloc(0) };
}

/** The timestamps, device and position that are stored with each entry a write appends. */
export function buildProvenance({ actor, now }, envelope) {
  if (!envelope.deviceAt) return { occurredAt: now, receivedAt: now };
  const hasPosition = envelope.lat != null && envelope.lng != null;
  return {
    ...resolveTimestamps(envelope, now),
    deviceId: envelope.deviceId ?? actor.sessionId,
    sequenceNumber: envelope.sequenceNumber ?? null,
    lat: hasPosition ? envelope.lat : null,
    lng: hasPosition ? envelope.lng : null,
  };
}

/** Identifies a request's content. Excludes `sentAt`, which differs between retries. */
export function computeRequestHash({ actor, params, input, bytes }, endpoint, envelope) {
  const { deviceAt, lat, lng } = envelope;
  const bodyHash = bytes && computeSha256(bytes);
  const content = [actor.id, endpoint, params, input, deviceAt, lat, lng, bodyHash];
  return computeSha256(JSON.stringify(content));
}
