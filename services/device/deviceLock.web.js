import { bytesToHex, hexToBytes, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

// WebAuthn user verification on the platform authenticator. The credential is local to this
// browser and is not a sign-in passkey, so unlocking needs no network.

const CREDENTIAL_ID_KEY = 'tabard.deviceLock.credentialId';
const FLAGS_BYTE_INDEX = 32;
const USER_VERIFIED_FLAG = 0b100;

async function createCredential() {
  const credential = await navigator.credentials.create({
    publicKey: {
      challenge: randomBytes(32),
      rp: { name: 'Tabard' },
      user: { id: utf8ToBytes('badge-lock'), name: 'Badge lock', displayName: 'Badge lock' },
      // ES256 and RS256.
      pubKeyCredParams: [-7, -257].map((alg) => ({ type: 'public-key', alg })),
      authenticatorSelection: {
        authenticatorAttachment: 'platform',
        residentKey: 'discouraged',
        userVerification: 'required',
      },
    },
  });
  localStorage.setItem(CREDENTIAL_ID_KEY, bytesToHex(new Uint8Array(credential.rawId)));
  return credential.response.getAuthenticatorData();
}

async function assertCredential(credentialId) {
  const credential = await navigator.credentials.get({
    publicKey: {
      challenge: randomBytes(32),
      userVerification: 'required',
      allowCredentials: [
        { type: 'public-key', id: hexToBytes(credentialId), transports: ['internal'] },
      ],
    },
  });
  return credential.response.authenticatorData;
}

export const deviceLock = {
  async requestUnlock() {
    const isAvailable =
      await window.PublicKeyCredential?.isUserVerifyingPlatformAuthenticatorAvailable();
    if (!isAvailable) return 'not_enrolled';

    const credentialId = localStorage.getItem(CREDENTIAL_ID_KEY);
    try {
      const authenticatorData = await (credentialId
        ? assertCredential(credentialId)
        : createCredential());
      const flags = new Uint8Array(authenticatorData)[FLAGS_BYTE_INDEX];
      return flags & USER_VERIFIED_FLAG ? 'unlocked' : 'failed';
    } catch {
      // A deleted credential is indistinguishable from a cancellation, so a retry creates a new one.
      localStorage.removeItem(CREDENTIAL_ID_KEY);
      return 'failed';
    }
  },
};
