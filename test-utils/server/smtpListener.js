import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. `messages` collects `{ to, subject, text }`. */
export async function startSmtpListener(port = 0) {
  const messages = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    async onData(stream, session, callback) {
      const { subject, text } = await simpleParser(stream);
      messages.push({ to: session.envelope.rcptTo[0].address, subject, text });
      callback();
    },
  });
  // Emitted when a server under test is killed in the middle of a connection.
  smtpServer.on('error', () => {});
  const netServer = smtpServer.listen(port, '127.0.0.1');
  await once(netServer, 'listening');
  return {
    messages,
    port: netServer.address().port,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
