import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { deriveBadgeKeyPair } from '../../rules/badgeCode';
import {
  deleteSecret,
  readSecret,
  subscribeToSecretDeletion,
  writeSecret,
} from '../device/secretStorage';

/** The prefix of every storage key that belongs to one user on one server. */
export function getScopeId({ serverUrl, user }) {
  const digest = bytesToHex(sha256(utf8ToBytes(`${serverUrl} ${user.id}`)));
  return `tabard.${digest.slice(0, 24)}`;
}

const getSecretKey = (account) => `${getScopeId(account)}.credentials`;

/** Generates this device's badge key pair for a new session `token`. */
export const createCredentials = (token) => ({
  token,
  badgeKey: { keyId: randomUUID(), ...deriveBadgeKeyPair(getRandomValues(new Uint8Array(32))) },
  isBadgeKeyQueued: false,
});

export const storeCredentials = (account, credentials) =>
  writeSecret(getSecretKey(account), JSON.stringify(credentials));

/** Resolves to null if none are stored. Rejects if the keychain cannot be read. */
export const readCredentials = async (account) =>
  JSON.parse(await readSecret(getSecretKey(account)));

export const deleteCredentials = (account) => deleteSecret(getSecretKey(account));

export const subscribeToCredentialsDeletion = (account, onDeleted) =>
  subscribeToSecretDeletion(getSecretKey(account), onDeleted);
