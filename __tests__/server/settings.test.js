import { readSettings } from '../../server/settings.js';

const env = {
  DATABASE_URL: 'postgres://tabard:secret@db/tabard',
  SMTP_URL: 'smtp://tabard:secret@mail.example.org:587',
  MAIL_FROM: 'Tabard <tabard@example.org>',
  PUBLIC_URL: 'https://tabard.example.org/',
};

test('optional settings have defaults', () => {
  expect(readSettings(env)).toMatchObject({ host: '127.0.0.1', port: 3000, trustProxy: 0 });
});

test.each(Object.keys(env))('the error for a missing %s names it', (variable) => {
  expect(() => readSettings({ ...env, [variable]: '' })).toThrow(`${variable} is not set.`);
});

test.each([
  ['DATABASE_URL', 'mysql://tabard:secret@db/tabard'],
  ['SMTP_URL', 'mail.example.org:587'],
  ['MAIL_FROM', 'Tabard'],
  ['PUBLIC_URL', 'http://tabard.example.org'],
  ['PORT', '99999'],
  ['TRUST_PROXY', 'anyone'],
  ['IOS_APP_ID', 'uk.tabard.app'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
])('the error for %s=%s is one line that omits the value', (variable, value) => {
  expect(() => readSettings({ ...env, [variable]: value })).toThrow(
    new RegExp(`^${variable} is invalid\\.(?!.*secret).*$`),
  );
});
