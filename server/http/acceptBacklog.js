import { setImmediate as waitForNextTurn } from 'node:timers/promises';

const REQUESTS_PER_TURN = 32;
// Bounds the wait when connections keep arriving.
const MAX_DEFERRAL_MS = 3000;

/**
 * Passes the requests of `httpServer` to `app`, deferring each connection's first request while
 * more connections are waiting. Node accepts one connection per event loop turn, and turns are slow
 * under load, so the last of thousands of reconnecting phones would otherwise time out unaccepted.
 */
export function dispatchAfterAcceptBacklog(httpServer, app) {
  const newSockets = new WeakSet();
  const deferredRequests = [];
  let hasAcceptedThisTurn = false;

  async function dispatchDeferredRequests() {
    while (deferredRequests.length > 0) {
      await waitForNextTurn();
      const isOverdue = performance.now() - deferredRequests[0].deferredAtMs > MAX_DEFERRAL_MS;
      const batch =
        hasAcceptedThisTurn && !isOverdue ? [] : deferredRequests.splice(0, REQUESTS_PER_TURN);
      for (const { request, response } of batch) app(request, response);
      hasAcceptedThisTurn = false;
    }
  }

  httpServer.on('connection', (socket) => {
    hasAcceptedThisTurn = true;
    newSockets.add(socket);
  });

  httpServer.on('request', (request, response) => {
    const isFirstRequest = newSockets.delete(request.socket);
    if (!isFirstRequest) return app(request, response);
    deferredRequests.push({ request, response, deferredAtMs: performance.now() });
    if (deferredRequests.length === 1) dispatchDeferredRequests();
  });
}
