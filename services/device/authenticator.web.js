import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';

// In match order: an iPhone's user agent also contains "Mac".
const LABEL_BY_USER_AGENT_TOKEN = {
  iPhone: 'iPhone',
  iPad: 'iPad',
  Android: 'Android device',
  CrOS: 'Chromebook',
  Windows: 'Windows PC',
  Mac: 'Mac',
};

export const arePasskeysSupported = () => browserSupportsWebAuthn();

export const createPasskey = (options) => startRegistration({ optionsJSON: options });

export const getPasskeyAssertion = (options) => startAuthentication({ optionsJSON: options });

export function getDeviceLabel() {
  const tokens = Object.keys(LABEL_BY_USER_AGENT_TOKEN);
  const token = tokens.find((candidate) => navigator.userAgent.includes(candidate));
  return LABEL_BY_USER_AGENT_TOKEN[token] ?? 'Computer';
}
