import { MEGABYTE } from '../../rules/limits.js';
import { isConnectionError } from '../connectionErrors.js';
import { ApiError } from './errors.js';

const UNIQUE_VIOLATION = '23505';

const formatByteLimit = (byteCount) =>
  byteCount < MEGABYTE ? `${byteCount / 1024} KB` : `${byteCount / MEGABYTE} MB`;

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.type === 'entity.too.large') {
    return new ApiError('too_large', `That is over the limit of ${formatByteLimit(error.limit)}.`);
  }
  if (error.status >= 400 && error.status < 500) {
    return new ApiError('invalid', 'The request URL or body is malformed.');
  }
  if (error.constraint === 'shifts_no_overlap') return new ApiError('shift_overlap');
  if (error.code === UNIQUE_VIOLATION) return new ApiError('already_exists');
  return new ApiError(isConnectionError(error) ? 'database_unavailable' : 'internal_error');
}

export const createErrorHandler = (log) => (error, request, response, _next) => {
  const { status, code, message, fields, retryAfterSeconds } = toApiError(error);
  // Logs the route pattern instead of the URL, which may contain a secret.
  const logFields = { method: request.method, route: request.route?.path, status, code };
  if (status >= 500) log.error({ ...logFields, err: error.cause ?? error }, 'Request failed');
  else log.info(logFields, 'Request rejected');

  // Destroying the socket makes a truncated streamed response fail on the client.
  if (response.headersSent) return response.destroy();
  for (const header of ['ETag', 'Content-Disposition', 'Content-Type']) {
    response.removeHeader(header);
  }
  if (retryAfterSeconds) response.set('Retry-After', retryAfterSeconds);
  return response.status(status).json({ error: { code, message, fields } });
};
