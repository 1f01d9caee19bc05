import express from 'express';
import { listDeviceTokens } from '../../server/features/alerts/deviceTokens.js';

const MAX_QUEUED_PAYLOADS = 20;

/**
 * The server half of the local PushChannel. `send` queues each payload in memory by device token,
 * and `router` hands the queue to dev/app/localPushChannel.js when it polls.
 */
export function createLocalPushChannel(db) {
  const payloadsByToken = new Map();

  async function send(userIds, payload) {
    for (const deviceToken of await listDeviceTokens(db, userIds)) {
      const payloads = [...(payloadsByToken.get(deviceToken) ?? []), payload];
      payloadsByToken.set(deviceToken, payloads.slice(-MAX_QUEUED_PAYLOADS));
    }
  }

  const router = express.Router().post('/dev/push/:deviceToken/collect', (request, response) => {
    const { deviceToken } = request.params;
    response.json(payloadsByToken.get(deviceToken) ?? []);
    payloadsByToken.delete(deviceToken);
  });

  return { send, router };
}
