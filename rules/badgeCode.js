import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { SECOND_MS, toMillis } from './time.js';

export const BADGE_STEP_MS = 30 * SECOND_MS;

// Upper case keeps the code within QR alphanumeric mode, which needs fewer modules than byte mode.
const CODE_PATTERN = /^(TABARD1:([0-9A-F-]{36}):([0-9A-F-]{36}):(\d{1,12})):([0-9A-F]{128})$/;

export const getBadgeStep = (instant) => Math.floor(toMillis(instant) / BADGE_STEP_MS);

/** Derives a hex-encoded Ed25519 key pair from a 32-byte random `seed`. */
export const deriveBadgeKeyPair = (seed) => ({
  secretKey: bytesToHex(seed),
  publicKey: bytesToHex(ed25519.getPublicKey(seed)),
});

export function signBadgeCode({ userId, keyId, secretKey }, step) {
  const message = `TABARD1:${userId}:${keyId}:${step}`.toUpperCase();
  const signature = ed25519.sign(utf8ToBytes(message), hexToBytes(secretKey));
  return `${message}:${bytesToHex(signature).toUpperCase()}`;
}

/** Returns null if `text` is not a badge code. Does not verify the signature. */
export function parseBadgeCode(text) {
  const match = CODE_PATTERN.exec(text);
  if (!match) return null;
  const [, message, userId, keyId, step, signature] = match;
  return {
    message,
    signature,
    userId: userId.toLowerCase(),
    keyId: keyId.toLowerCase(),
    step: Number(step),
  };
}

export const verifyBadgeSignature = ({ message, signature }, publicKey) =>
  ed25519.verify(hexToBytes(signature), utf8ToBytes(message), hexToBytes(publicKey));
