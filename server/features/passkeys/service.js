import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server';
import { ApiError } from '../../http/errors.js';
import { getAccount } from '../auth/sessions.js';
import { CHALLENGE_TTL_MS, consumeChallenge, storeChallenge } from './challenges.js';
import { buildVerificationOptions, getRelyingPartyId } from './relyingParty.js';

const PUBLIC_COLUMNS = ['id', 'name', 'createdAt', 'lastUsedAt'];

export async function listOwnPasskeys({ db, actor }) {
  const query = db('passkeys').where({ userId: actor.id }).orderBy('createdAt');
  return { items: await query.select(PUBLIC_COLUMNS) };
}

export async function createRegistrationOptions(context) {
  const { db, actor, services } = context;
  const account = await getAccount(db, actor.id);
  const credentialIds = await db('passkeys').where({ userId: actor.id }).pluck('credentialId');
  const options = await generateRegistrationOptions({
    rpName: 'Tabard',
    rpID: getRelyingPartyId(services.settings),
    userID: Buffer.from(actor.id),
    // The organisation distinguishes accounts that share an address in the system's picker.
    userName: `${account.email} (${account.orgName})`,
    userDisplayName: account.name,
    timeout: CHALLENGE_TTL_MS,
    excludeCredentials: credentialIds.map((id) => ({ id })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return { challengeId: await storeChallenge(context, options.challenge), options };
}

export async function registerPasskey(context) {
  const { db, actor, now, clientId, input, services } = context;
  const verification = await verifyRegistrationResponse({
    ...buildVerificationOptions(services.settings),
    expectedChallenge: await consumeChallenge(context, input.challengeId),
    response: input.credential,
  }).catch(() => null);
  if (!verification?.verified) {
    throw new ApiError('invalid', 'That passkey couldn’t be checked, so it wasn’t added.');
  }

  const { id: credentialId, publicKey, counter } = verification.registrationInfo.credential;
  const row = {
    id: clientId,
    userId: actor.id,
    name: input.name,
    credentialId,
    publicKey: Buffer.from(publicKey),
    counter,
    createdAt: now,
  };
  const [passkey] = await db('passkeys').insert(row, PUBLIC_COLUMNS);
  return passkey;
}

export async function removeOwnPasskey({ db, actor, params: { id } }) {
  const deletedCount = await db('passkeys').where({ id, userId: actor.id }).delete();
  if (deletedCount === 0) throw new ApiError('not_found', 'That passkey can’t be found.');
  return { id };
}

export const deleteUserPasskeys = ({ db }, userId) => db('passkeys').where({ userId }).delete();
