import { request as createHttpRequest } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { createUnreachableError } from './appModules.js';

const FAULT_PROBABILITY = 0.08;
const REQUEST_DELAY_MS = 100;

export const REQUEST_FAULTS = ['dropped', 'delayed', 'duplicated', 'responseLost'];
export const UPLOAD_FAULTS = [...REQUEST_FAULTS, 'truncated'];

/** Sends the headers and half of `body`, then closes the connection. */
function sendTruncatedUpload({ serverUrl, token }, { method, path, params, body }) {
  const url = `${serverUrl}/api${path}?${new URLSearchParams(params)}`;
  const headers = { Authorization: `Bearer ${token}`, 'Content-Length': body.length };
  return new Promise((resolve) => {
    const request = createHttpRequest(url, { method, headers, agent: false });
    request.on('error', resolve).on('close', resolve);
    request.write(body.subarray(0, body.length / 2));
    setTimeout(() => request.destroy(), REQUEST_DELAY_MS);
  });
}

/** Wraps `sendRequest` to inject each fault that is a key of `link.faultCounts`, and counts them. */
export function addNetworkFaults(sendRequest, link) {
  const { getRandom, faultCounts } = link;
  return async (request) => {
    // Drawn together, so that the seed alone determines the faults of a link's nth request.
    const faults = Object.keys(faultCounts).filter(() => getRandom() < FAULT_PROBABILITY);
    function shouldInject(faultName) {
      if (!faults.includes(faultName)) return false;
      faultCounts[faultName] += 1;
      return true;
    }

    if (shouldInject('dropped')) throw createUnreachableError();
    if (shouldInject('truncated')) {
      await sendTruncatedUpload(link, request);
      throw createUnreachableError();
    }
    if (shouldInject('delayed')) await sleep(REQUEST_DELAY_MS);
    if (shouldInject('duplicated')) sendRequest(request).catch(() => {});
    // If the server is down there is no response to lose, so the link's next one is lost instead.
    link.losesNextResponse ||= faults.includes('responseLost');
    const response = await sendRequest(request);
    if (!link.losesNextResponse) return response;
    link.losesNextResponse = false;
    faultCounts.responseLost += 1;
    throw createUnreachableError();
  };
}
