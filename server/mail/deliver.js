/** Throws, so that the calling job is retried, unless the recipient was permanently rejected. */
export async function deliverMail(message, { mailer, log }) {
  try {
    await mailer.send(message);
  } catch (error) {
    const isRecipientRejected = error.command === 'RCPT TO' && error.responseCode >= 500;
    if (!isRecipientRejected) throw error;
    log.warn({ err: error }, 'SMTP server permanently rejected a recipient; not retrying');
  }
}
