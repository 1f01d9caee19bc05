import { once } from 'node:events';
import { createServer } from 'node:http';
import { MINUTE_MS, SECOND_MS } from '../rules/time.js';
import { dispatchAfterAcceptBacklog } from './http/acceptBacklog.js';
import { superviseJobRunner } from './jobs/supervisor.js';
import { SetupError } from './settings.js';

const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;
const HTTP_OPTIONS = {
  // Longer than the 15 s poll interval and the usual 60 s proxy idle timeout.
  keepAliveTimeout: 65 * SECOND_MS,
  // Allows a 25 MB upload over a slow connection.
  requestTimeout: 20 * MINUTE_MS,
};

/** Starts the HTTP server and job runner. `stop` drains both, then closes the database pool. */
export async function startServer(app, services) {
  const { host, port } = services.settings;
  const httpServer = createServer(HTTP_OPTIONS);
  dispatchAfterAcceptBacklog(httpServer, app);
  try {
    await once(httpServer.listen({ host, port, backlog: 4096 }), 'listening');
  } catch (error) {
    throw new SetupError(`Cannot listen on ${host}:${port} (${error.code}). Change HOST or PORT.`);
  }
  const stopJobRunner = superviseJobRunner(services);

  async function stopServer() {
    const timer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([once(httpServer.close(), 'close'), stopJobRunner()]);
    clearTimeout(timer);
    await services.db.destroy();
  }
  return { port: httpServer.address().port, stop: stopServer };
}

export function stopOnSignal(stopServer) {
  let shutdown;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      shutdown ??= stopServer().then(() => process.exit(0));
    });
  }
}
