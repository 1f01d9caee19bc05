import { randomUUID } from 'node:crypto';
import {
  deriveBadgeKeyPair,
  parseBadgeCode,
  signBadgeCode,
  verifyBadgeSignature,
} from '../../rules/badgeCode.js';

const STEP = 60_000_000;
const createKeyPair = (seedByte) => deriveBadgeKeyPair(new Uint8Array(32).fill(seedByte));
const badge = { userId: randomUUID(), keyId: randomUUID(), ...createKeyPair(1) };
const isAuthentic = (code) => verifyBadgeSignature(parseBadgeCode(code), badge.publicKey);

test('a code contains the user id, key id and step', () => {
  const { userId, keyId } = badge;
  expect(parseBadgeCode(signBadgeCode(badge, STEP))).toMatchObject({ userId, keyId, step: STEP });
});

test('a code verifies with the public key alone', () => {
  expect(isAuthentic(signBadgeCode(badge, STEP))).toBe(true);
});

test('a code with an altered step fails verification', () => {
  expect(isAuthentic(signBadgeCode(badge, STEP).replace(`:${STEP}:`, `:${STEP + 9}:`))).toBe(false);
});

test('a code signed with another key fails verification', () => {
  expect(isAuthentic(signBadgeCode({ ...badge, ...createKeyPair(2) }, STEP))).toBe(false);
});

test('other QR content does not parse as a badge code', () => {
  expect(parseBadgeCode('https://example.org/ticket')).toBeNull();
});
