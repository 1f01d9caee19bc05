import { randomBytes, randomUUID } from 'node:crypto';
import { deriveBadgeKeyPair, getBadgeStep, signBadgeCode } from '../../rules/badgeCode.js';
import { evaluateBadgeScan } from '../../rules/badgeScan.js';
import { buildInterval, toInstant, toMillis } from '../../rules/time.js';

const DATE = '2027-07-10';
const now = toMillis(toInstant(DATE, '17:45'));

const createBadge = () => ({
  userId: randomUUID(),
  keyId: randomUUID(),
  ...deriveBadgeKeyPair(randomBytes(32)),
});
const badge = createBadge();
const otherBadge = createBadge();
const badgeKeys = [badge, otherBadge].map(({ keyId, userId, publicKey }) => ({
  id: keyId,
  userId,
  publicKey,
}));

const buildRow = (startTime, endTime, overrides) => ({
  userId: badge.userId,
  status: 'expected',
  ...buildInterval(DATE, startTime, endTime),
  ...overrides,
});
const signCode = (overrides, stepOffset = 0) =>
  signBadgeCode({ ...badge, ...overrides }, getBadgeStep(now) + stepOffset);
const scanCode = (text, rows = [buildRow('18:00', '22:00')]) =>
  evaluateBadgeScan(text, { rows, badgeKeys, now });

test.each([
  ['a current code', signCode(), 'valid'],
  ['a code two steps old', signCode({}, -2), 'valid'],
  ['a code three steps old', signCode({}, -3), 'expired'],
  ['a code three steps ahead', signCode({}, 3), 'expired'],
  ['a code signed with the wrong key', signCode({ secretKey: otherBadge.secretKey }), 'forged'],
  [
    'a code that uses a colleague’s key',
    signCode({ ...otherBadge, userId: badge.userId }),
    'forged',
  ],
  ['a code with a malformed signature', signCode().slice(0, -128) + 'F'.repeat(128), 'forged'],
  ['a code from a new phone', signCode({ keyId: randomUUID() }), 'unknown_key'],
  ['the code of someone on another team', signCode(otherBadge), 'not_on_team'],
  ['a ticket’s QR code', 'https://tickets.example.org/1', 'not_badge'],
])('%s has the expected outcome', (description, text, expectedOutcome) => {
  expect(scanCode(text).outcome).toBe(expectedOutcome);
});

test.each([
  ['not_on_team', buildRow('18:00', '22:00', { removed: true })],
  ['already_arrived', buildRow('18:00', '22:00', { status: 'arrived' })],
  ['valid', buildRow('14:00', '22:00', { status: 'left' })],
  ['outside_window', buildRow('20:00', '22:00')],
])('a genuine code is %s for the row %j', (expectedOutcome, row) => {
  expect(scanCode(signCode(), [row]).outcome).toBe(expectedOutcome);
});

test('a scan skips a shift that has ended', () => {
  const rows = [buildRow('09:00', '13:00', { status: 'arrived' }), buildRow('18:00', '22:00')];
  expect(scanCode(signCode(), rows).row).toBe(rows[1]);
});

test('a second scan during one shift does not start the next', () => {
  const rows = [buildRow('17:00', '19:00', { status: 'arrived' }), buildRow('19:00', '22:00')];
  expect(scanCode(signCode(), rows).outcome).toBe('already_arrived');
});
