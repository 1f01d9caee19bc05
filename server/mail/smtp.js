import nodemailer from 'nodemailer';
import { SECOND_MS } from '../../rules/time.js';
import { isLoopback } from '../settings.js';

/** Implements the mailer interface, `send({ to, subject, text })`, over SMTP. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const url = new URL(smtpUrl);
  const secure = url.protocol === 'smtps:';
  const isLocal = isLoopback(url.hostname);
  const transport = nodemailer.createTransport({
    host: url.hostname.replace(/^\[|]$/g, ''),
    port: Number(url.port) || (secure ? 465 : 587),
    secure,
    // Without requireTLS, nodemailer sends the password in plain text if STARTTLS is not offered.
    requireTLS: !isLocal,
    ignoreTLS: isLocal,
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    // Pooling avoids a TLS handshake and login per message. There are more connections than job
    // workers, so a sign-in code does not queue behind bulk mail.
    pool: true,
    maxConnections: 20,
    connectionTimeout: 5 * SECOND_MS,
    greetingTimeout: 5 * SECOND_MS,
    socketTimeout: 10 * SECOND_MS,
  });

  return {
    // The object form of `to` stops nodemailer from splitting the address at a comma.
    send: ({ to, subject, text }) =>
      transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text }),
  };
}
