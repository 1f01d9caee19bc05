import axios from 'axios';
import { createResponseError, createUnreachableError } from './RequestError';

export const REQUEST_TIMEOUT_MS = 15_000;

const axiosInstance = axios.create({ validateStatus: null });

/** Aborts after REQUEST_TIMEOUT_MS. For a file transfer, each progress event restarts the timer. */
async function sendWithTimeout(config, onProgress) {
  const controller = new AbortController();
  let timer;
  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  }
  function handleProgress({ progress }) {
    restartTimer();
    onProgress?.(progress ?? 0);
  }

  restartTimer();
  try {
    return await axiosInstance.request({
      ...config,
      signal: controller.signal,
      onUploadProgress: ArrayBuffer.isView(config.data) ? handleProgress : undefined,
      onDownloadProgress: config.responseType === 'arraybuffer' ? handleProgress : undefined,
    });
  } finally {
    clearTimeout(timer);
  }
}

/** Throws if `response` did not come from the Tabard server, as with a captive portal. */
function parseResponse({ status, headers, data }, isBinary) {
  const serverTime = headers['x-server-time'];
  if (!serverTime) throw new Error('Response has no X-Server-Time header');
  const result = { status, headers, serverTime };
  if (status === 304) return result;
  if (isBinary && status === 200) return { ...result, body: new Uint8Array(data) };
  const json = isBinary ? new TextDecoder().decode(data) : data;
  return { ...result, body: JSON.parse(json), jsonLength: json.length };
}

/**
 * Returns `sendRequest`, which resolves to `{ status, headers, body }` or throws a RequestError.
 * `body` is JSON or a Uint8Array. With `isBinary`, the response body is a Uint8Array.
 */
export function createHttpClient({ serverUrl, token, onResponse, onUnreachable, onUnauthorised }) {
  return async function sendRequest(request) {
    const { method = 'GET', path, params, body, headers, isBinary = false, onProgress } = request;
    const config = {
      method,
      url: `${serverUrl}/api${path}`,
      params,
      data: body,
      responseType: isBinary ? 'arraybuffer' : 'text',
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(ArrayBuffer.isView(body) && { 'Content-Type': 'application/octet-stream' }),
        ...headers,
      },
    };

    const sentAtMs = Date.now();
    let response;
    try {
      response = parseResponse(await sendWithTimeout(config, onProgress), isBinary);
    } catch {
      // The axios error is discarded because it contains the bearer token.
      onUnreachable?.();
      throw createUnreachableError();
    }

    onResponse?.(response.serverTime, sentAtMs);
    if (response.status < 400) return response;
    const error = createResponseError(response);
    if (response.status === 401) onUnauthorised?.(error);
    throw error;
  };
}
