import { randomInt, randomUUID } from 'node:crypto';
import { CODE_LENGTH } from '../../../rules/schemas/auth.js';
import { MINUTE_MS, toIso, toMillis } from '../../../rules/time.js';
import { computeSha256, deriveUuid } from '../../hashing.js';
import { ApiError } from '../../http/errors.js';
import { createSession } from './sessions.js';

const CODE_TTL_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

// `requestId` is never stored, so the codes cannot be brute-forced from a copy of the table.
const deriveRowId = (requestId) => deriveUuid('sign-in', requestId);
const hashCode = (requestId, code) => computeSha256(`${requestId} ${code}`);

const selectActiveAccounts = (db, email) =>
  db('users')
    .join('organisations', 'organisations.id', 'users.orgId')
    .where({ email, active: true })
    .orderBy('organisations.name')
    .select('users.id', 'orgId', 'organisations.name as orgName');

/** Wraps a public `handler` so that its 4xx errors count against the client's IP address. */
export const limitFailuresByIp = (handler) => async (context) => {
  const { failuresByIp } = context.services.rateLimiters;
  await failuresByIp.assertWithinLimit(context.ip);
  try {
    return await handler(context);
  } catch (error) {
    if (error.status < 429) await failuresByIp.consumePoint(context.ip);
    throw error;
  }
};

export async function requestCode({ db, now, services, input: { email } }) {
  const accounts = await selectActiveAccounts(db, email);
  if (accounts.length === 0) throw new ApiError('no_account');
  await services.rateLimiters.codesByEmail.consumePoint(email);

  const requestId = randomUUID();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await db('sign_in_codes').insert({
    id: deriveRowId(requestId),
    email,
    codeHash: hashCode(requestId, code),
    expiresAt: toIso(toMillis(now) + CODE_TTL_MINUTES * MINUTE_MS),
  });

  // Sent inline: a job would store the code in plain text and could queue behind bulk mail.
  try {
    await services.mailer.send({
      to: email,
      subject: 'Your Tabard sign-in code',
      text: [
        `Your Tabard sign-in code is ${code}`,
        `It works once, for ${CODE_TTL_MINUTES} minutes. Don’t share it with anyone.`,
        'If you didn’t ask for it, you can ignore this e-mail.',
      ].join('\n\n'),
    });
  } catch (cause) {
    // Otherwise retries during an SMTP outage would lock the address out once it is over.
    await services.rateLimiters.codesByEmail.refundPoint(email);
    throw new ApiError('mail_unavailable', undefined, { cause });
  }
  return { requestId };
}

export async function verifyCode(context) {
  const { requestId, code, orgId } = context.input;
  const result = await context.db.transaction(async (db) => {
    const queryCodeRow = () => db('sign_in_codes').where({ id: deriveRowId(requestId) });
    const row = await queryCodeRow().forUpdate().first();
    if (!row || row.expiresAt < context.now || row.attemptCount >= MAX_ATTEMPTS_PER_CODE) {
      throw new ApiError('code_expired');
    }
    if (row.codeHash !== hashCode(requestId, code)) {
      // Returns instead of throwing, which would roll back the increment.
      await queryCodeRow().increment('attemptCount');
      return null;
    }

    const allAccounts = await selectActiveAccounts(db, row.email);
    const accounts = allAccounts.filter((account) => !orgId || account.orgId === orgId);
    if (accounts.length === 0) throw new ApiError('no_account');
    if (accounts.length > 1) {
      return {
        organisations: accounts.map((account) => ({ id: account.orgId, name: account.orgName })),
      };
    }
    await queryCodeRow().delete();
    return createSession({ ...context, db }, accounts[0].id);
  });
  if (!result) throw new ApiError('wrong_code');
  return result;
}
