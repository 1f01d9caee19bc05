const RETRYABLE_STATUSES = [401, 408, 429];

/** `message` is user-facing. `status`, `code` and `fields` come from the server's error body. */
export class RequestError extends Error {
  constructor(message, { status = null, code, fields = {} }) {
    super(message);
    Object.assign(this, { status, code, fields });
    /** True if the server rejected the request and a retry would get the same result. */
    this.isRefusal = status >= 400 && status < 500 && !RETRYABLE_STATUSES.includes(status);
  }
}

export const createUnreachableError = () =>
  new RequestError('Can’t reach the server. Check your signal and try again.', {
    code: 'unreachable',
  });

export const createStorageError = () =>
  new RequestError('Not saved: this device’s storage is full. Free some space and try again.', {
    code: 'storage_full',
  });

export const createResponseError = ({ status, body }) =>
  new RequestError(body.error.message, { ...body.error, status });
