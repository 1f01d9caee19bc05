import express from 'express';
import addressparser from 'nodemailer/lib/addressparser';

/** A configuration error. Entry points print its message without a stack trace and exit. */
export class SetupError extends Error {}

export const isLoopback = (hostname) => /^(localhost|127(\.\d+){3}|\[?::1]?)$/.test(hostname);

// Each parser returns the value to use. For an invalid value it returns undefined or throws.

function parseDatabaseUrl(value) {
  return ['postgres:', 'postgresql:'].includes(new URL(value).protocol) ? value : undefined;
}

function parseSmtpUrl(value) {
  const { protocol, hostname } = new URL(value);
  return ['smtp:', 'smtps:'].includes(protocol) && hostname ? value : undefined;
}

function parseSender(value) {
  return /^[^@\s]+@[^@\s]+$/.test(addressparser(value)[0].address) ? value : undefined;
}

function parsePublicUrl(value) {
  const { protocol, hostname, pathname, origin } = new URL(value);
  const isSecure = protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname));
  return isSecure && pathname === '/' ? origin : undefined;
}

function parsePort(value) {
  return /^\d+$/.test(value) && Number(value) < 65536 ? Number(value) : undefined;
}

function parseTrustProxy(value) {
  const trustProxy = /^\d+$/.test(value) ? Number(value) : value;
  // Express throws on a value that it cannot compile.
  express().set('trust proxy', trustProxy);
  return trustProxy;
}

const createPatternParser = (pattern) => (value) => (pattern.test(value) ? value : undefined);

function parseFingerprints(value) {
  const fingerprints = value.toUpperCase().split(/\s*,\s*/);
  const isValid = fingerprints.every((text) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(text));
  return isValid ? fingerprints : undefined;
}

const SETTINGS = {
  databaseUrl: {
    variable: 'DATABASE_URL',
    expected: 'a URL like postgres://user:password@host:5432/tabard',
    parse: parseDatabaseUrl,
  },
  smtpUrl: {
    variable: 'SMTP_URL',
    expected: 'a URL like smtp://user:password@host:587',
    parse: parseSmtpUrl,
  },
  mailFrom: {
    variable: 'MAIL_FROM',
    expected: 'a sender like "Tabard <tabard@example.org>"',
    parse: parseSender,
  },
  publicUrl: {
    variable: 'PUBLIC_URL',
    expected: 'the https:// origin that users open, with no path',
    parse: parsePublicUrl,
  },
  port: { variable: 'PORT', expected: 'a port number', defaultValue: 3000, parse: parsePort },
  host: {
    variable: 'HOST',
    expected: 'a listen address',
    defaultValue: '127.0.0.1',
    parse: String,
  },
  trustProxy: {
    variable: 'TRUST_PROXY',
    expected: 'the number of reverse proxies, or their IP addresses',
    defaultValue: 0,
    parse: parseTrustProxy,
  },
  iosAppId: {
    variable: 'IOS_APP_ID',
    expected: 'a team id and bundle id like ABCDE12345.uk.tabard.app',
    defaultValue: null,
    parse: createPatternParser(/^[A-Z\d]{10}\.[\w.-]+$/),
  },
  androidPackage: {
    variable: 'ANDROID_PACKAGE',
    expected: 'a package name like uk.tabard.app',
    defaultValue: 'uk.tabard.app',
    parse: createPatternParser(/^\w+(\.\w+)+$/),
  },
  androidCertFingerprints: {
    variable: 'ANDROID_CERT_FINGERPRINTS',
    expected: 'comma-separated SHA-256 fingerprints, each 32 hex pairs joined by colons',
    defaultValue: [],
    parse: parseFingerprints,
  },
};

export function readSetting(key, env) {
  const { variable, expected, defaultValue, parse } = SETTINGS[key];
  const rawValue = env[variable]?.trim();
  if (!rawValue && defaultValue !== undefined) return defaultValue;
  if (!rawValue) throw new SetupError(`${variable} is not set. Expected ${expected}.`);
  try {
    const value = parse(rawValue);
    if (value !== undefined) return value;
  } catch {
    // The parser's error message is discarded because it may contain a password.
  }
  throw new SetupError(`${variable} is invalid. Expected ${expected}.`);
}

export const readSettings = (env) =>
  Object.fromEntries(Object.keys(SETTINGS).map((key) => [key, readSetting(key, env)]));
