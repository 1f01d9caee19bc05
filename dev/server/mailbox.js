import { once } from 'node:events';
import { createServer } from 'node:http';
import { getLondonTime } from '../../rules/time.js';
import { isLoopback } from '../../server/settings.js';

const MAX_MESSAGES = 100;

/** A mailer that prints each message and lists it on a loopback-only page at `port`. */
export async function startMailbox(port) {
  let messages = [];

  const httpServer = createServer((request, response) => {
    // Checking Host stops a DNS-rebinding page from reading sign-in codes.
    if (!isLoopback(request.headers.host?.replace(/:\d+$/, '')))
      return response.writeHead(403).end();
    response.writeHead(200, { 'Content-Type': 'text/plain; charset=utf-8', Refresh: '5' });
    return response.end(messages.join('\n') || 'No mail yet.');
  });
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');

  return {
    async send({ to, subject, text }) {
      const message = `── ${getLondonTime(Date.now())} To: ${to}\n   Subject: ${subject}\n\n${text}\n`;
      messages = [message, ...messages].slice(0, MAX_MESSAGES);
      console.log(`\n${message}`);
    },
  };
}
