import { randomBytes, randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { deriveBadgeKeyPair, getBadgeStep, signBadgeCode } from '../../rules/badgeCode';
import { advanceTime, pressButton, server, setConnected } from '../../test-utils/app/appDriver';
import { buildTeamRow, launchAsCaptain, openCaptainTool } from '../../test-utils/app/captainDriver';
import { cameraState } from '../../test-utils/app/fakeCamera';

const ACCEPTED_MESSAGE = 'Badge checked. Marked arrived.';

const userId = randomUUID();
const createBadge = () => ({
  userId,
  keyId: randomUUID(),
  ...deriveBadgeKeyPair(Uint8Array.from(randomBytes(32))),
});
const badge = createBadge();
const newPhoneBadge = createBadge();

const registerBadge = ({ keyId, publicKey }) =>
  server.state.badgeKeys.push({ id: keyId, userId, publicKey });
const signCode = (overrides, stepOffset = 0) =>
  signBadgeCode({ ...badge, ...overrides }, getBadgeStep(Date.now()) + stepOffset);
const getMarks = () => server.getWrites('POST /attendance');

async function openScanner() {
  registerBadge(badge);
  await launchAsCaptain([buildTeamRow('Asha Patel', { userId })]);
  await openCaptainTool('Scan a badge');
}

async function scanCode(data) {
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data });
  await advanceTime(100);
}

test('a badge that stays in view is marked as scanned once', async () => {
  await openScanner();
  await scanCode(signCode());
  await scanCode(signCode());
  await scanCode(signCode({}, 1));
  expect(screen.getByText(ACCEPTED_MESSAGE)).toBeVisible();
  expect(getMarks()).toMatchObject([{ action: 'arrived', userId, scanned: true }]);
});

test('an undone scan is not repeated while the badge stays in view', async () => {
  await openScanner();
  await scanCode(signCode());
  await pressButton('Undo');
  await scanCode(signCode());
  expect(getMarks().map(({ action }) => action)).toEqual(['arrived', 'undo']);
});

test.each([
  ['This code is out of date', () => signCode({}, -3)],
  ['This badge isn’t genuine', () => signCode({ secretKey: newPhoneBadge.secretKey })],
  ['Not on your teams', () => signCode({ userId: randomUUID() })],
  ['That isn’t a Tabard badge', () => 'https://tickets.example.org/1'],
])('"%s" marks nobody', async (expectedMessage, buildCode) => {
  await openScanner();
  await scanCode(buildCode());
  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(getMarks()).toEqual([]);
});

test('an unknown key offline offers an ordinary mark', async () => {
  await openScanner();
  await setConnected(false);
  await scanCode(signCode(newPhoneBadge));
  expect(screen.getByText('This badge can’t be checked offline')).toBeVisible();

  await pressButton('Mark arrived');
  await setConnected(true);
  expect(getMarks()).toMatchObject([{ action: 'arrived', scanned: false }]);
});

test('an unknown key online is fetched, and the badge is accepted', async () => {
  await openScanner();
  registerBadge(newPhoneBadge);
  await scanCode(signCode(newPhoneBadge));
  await scanCode(signCode(newPhoneBadge));
  expect(screen.getByText(ACCEPTED_MESSAGE)).toBeVisible();
});

test('a denied camera points to the Team screen', async () => {
  cameraState.isGranted = false;
  await openScanner();
  expect(await screen.findByText(/mark arrivals on the Team screen/)).toBeVisible();
});

test('a denied camera does not ask for a badge', async () => {
  cameraState.isGranted = false;
  await openScanner();
  await screen.findByText('Tabard can’t use the camera');
  expect(screen.queryByText('Ready for a badge')).toBeNull();
});
