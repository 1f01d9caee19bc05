import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import { ApiError } from '../../http/errors.js';
import { createSession } from '../auth/sessions.js';
import { CHALLENGE_TTL_MS, consumeChallenge, storeChallenge } from './challenges.js';
import { buildVerificationOptions, getRelyingPartyId } from './relyingParty.js';

const REJECTED_MESSAGE = 'That passkey isn’t recognised. Sign in with an e-mailed code instead.';

/** Passkeys are discoverable, so no e-mail address is sent and no per-address limit applies. */
export async function createSignInOptions(context) {
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(context.services.settings),
    userVerification: 'required',
    timeout: CHALLENGE_TTL_MS,
  });
  return { challengeId: await storeChallenge(context, options.challenge), options };
}

export async function verifyPasskey(context) {
  const { db, now, input, services } = context;
  const expectedChallenge = await consumeChallenge(context, input.challengeId);
  const passkey = await db('passkeys')
    .join('users', 'users.id', 'passkeys.userId')
    .where({ credentialId: input.credential.id })
    .first('passkeys.*', 'users.active');
  if (!passkey) throw new ApiError('invalid', REJECTED_MESSAGE);

  const verification = await verifyAuthenticationResponse({
    ...buildVerificationOptions(services.settings),
    expectedChallenge,
    response: input.credential,
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(passkey.publicKey),
      counter: passkey.counter,
    },
  }).catch(() => null);
  if (!verification?.verified) throw new ApiError('invalid', REJECTED_MESSAGE);
  if (!passkey.active) throw new ApiError('no_account');

  const counter = verification.authenticationInfo.newCounter;
  await db('passkeys').where({ id: passkey.id }).update({ counter, lastUsedAt: now });
  return createSession(context, passkey.userId);
}
