import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, attestedCredential: 0x40 };
const COSE_LABELS = { keyType: 1, algorithm: 3, curve: -1, x: -2, y: -3 };
const COSE_VALUES = { ec2: 2, es256: -7, p256: 1 };
const ZERO_AAGUID = Buffer.alloc(16);
// Synced passkeys always report a signature counter of zero.
const ZERO_COUNTER = Buffer.alloc(4);

const encodeBase64Url = (bytes) => Buffer.from(bytes).toString('base64url');

function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  return isoCBOR.encode(
    new Map([
      [COSE_LABELS.keyType, COSE_VALUES.ec2],
      [COSE_LABELS.algorithm, COSE_VALUES.es256],
      [COSE_LABELS.curve, COSE_VALUES.p256],
      [COSE_LABELS.x, Uint8Array.from(Buffer.from(x, 'base64url'))],
      [COSE_LABELS.y, Uint8Array.from(Buffer.from(y, 'base64url'))],
    ]),
  );
}

const buildAuthenticatorData = (rpId, flags) =>
  Buffer.concat([hash('sha256', rpId, 'buffer'), Buffer.of(flags), ZERO_COUNTER]);

/** A WebAuthn client and authenticator that holds one ES256 credential. */
export function createSoftwareAuthenticator(defaultOrigin) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(16);

  function buildCredential(bytesByField) {
    const id = encodeBase64Url(credentialId);
    const fields = Object.entries(bytesByField).map(([key, bytes]) => [
      key,
      encodeBase64Url(bytes),
    ]);
    return { id, rawId: id, type: 'public-key', response: Object.fromEntries(fields) };
  }

  function createCredential({ challenge, rp }) {
    const flags = FLAGS.userPresent | FLAGS.userVerified | FLAGS.attestedCredential;
    const authData = Buffer.concat([
      buildAuthenticatorData(rp.id, flags),
      ZERO_AAGUID,
      Buffer.of(0, credentialId.length),
      credentialId,
      encodeCoseKey(publicKey),
    ]);
    const attestation = { fmt: 'none', attStmt: new Map(), authData: Uint8Array.from(authData) };
    return buildCredential({
      clientDataJSON: JSON.stringify({ type: 'webauthn.create', challenge, origin: defaultOrigin }),
      attestationObject: isoCBOR.encode(new Map(Object.entries(attestation))),
    });
  }

  function getAssertion({ challenge, rpId }, { origin = defaultOrigin, isVerified = true } = {}) {
    const clientDataJSON = JSON.stringify({ type: 'webauthn.get', challenge, origin });
    const flags = FLAGS.userPresent | (isVerified ? FLAGS.userVerified : 0);
    const authenticatorData = buildAuthenticatorData(rpId, flags);
    const signedData = Buffer.concat([authenticatorData, hash('sha256', clientDataJSON, 'buffer')]);
    const signature = sign('sha256', signedData, privateKey);
    return buildCredential({ clientDataJSON, authenticatorData, signature });
  }

  return { createCredential, getAssertion };
}
