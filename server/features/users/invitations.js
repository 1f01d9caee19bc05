import { enqueueMail } from '../../jobs/enqueue.js';

export async function sendInvitations(context, users) {
  const organisation = await context.db('organisations').where({ id: context.actor.orgId }).first();
  const { publicUrl } = context.services.settings;
  const messages = users.map(({ name, email }) => ({
    to: email,
    subject: `${organisation.name} has invited you to Tabard`,
    text: [
      `Hello ${name},`,
      `${organisation.name} uses Tabard for shifts, check-in and safety reports.`,
      `Open ${publicUrl} and sign in as ${email}. There is no password: we e-mail you a code.`,
      'On a phone, choose Add to Home Screen in the browser’s menu, so that Tabard is to hand when there is no signal.',
      `If you have been given the Tabard phone app and it asks for a server, enter ${publicUrl}`,
    ].join('\n\n'),
  }));
  await enqueueMail(context, messages);
}
