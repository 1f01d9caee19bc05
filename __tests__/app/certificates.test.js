import { randomUUID } from 'node:crypto';
import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildInterval } from '../../rules/time';
import {
  advanceTime,
  launchSignedIn,
  openTab,
  pressButton,
  restartApp,
  server,
  setConnected,
} from '../../test-utils/app/appDriver';
import { cameraState } from '../../test-utils/app/fakeCamera';
import { buildOwnShift, buildUser } from '../../test-utils/app/fixtures';

const TYPE = { id: randomUUID(), name: 'SIA licence', validityMonths: 36, requiredForRole: true };

/** Signs in a steward with a shift on 17 July, and a certificate if `expiresOn` is given. */
async function launchSteward(expiresOn) {
  const user = buildUser();
  server.state.certificateTypes.push(TYPE);
  server.state.shifts.push(buildOwnShift(user, buildInterval('2027-07-17', '13:00', '18:00')));
  if (expiresOn) {
    server.state.certificates.push({
      id: randomUUID(),
      userId: user.id,
      typeId: TYPE.id,
      number: '',
      issuedOn: '2024-07-01',
      expiresOn,
      computedExpiresOn: expiresOn,
      review: 'unchecked',
    });
  }
  await launchSignedIn(user);
}

async function pickIssueDate(date) {
  await pressButton(/^Issue date:/);
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  fireEvent(picker, 'valueChange', {}, new Date(`${date}T12:00:00`));
  await pressButton('Done');
}

function expectErrorOnFieldAndFooter(message) {
  expect(screen.getAllByText(message)).toHaveLength(2);
}

test('My Shifts warns when a licence lapses before a booked shift', async () => {
  await launchSteward('2027-07-16');
  expect(screen.getByText('Your SIA licence expires on Fri 16 Jul')).toBeOnTheScreen();
  expect(screen.getByText('You need it for Gate 4 on Sat 17 Jul.')).toBeOnTheScreen();
});

test('a licence that expires on the day of the shift raises no warning', async () => {
  await launchSteward('2027-07-17');
  expect(screen.queryByText(/Your SIA licence/)).toBeNull();
});

test('the form shows the expiry of each issue date', async () => {
  await launchSteward();
  await pressButton('Add certificate');
  for (const [issuedOn, expectedText] of [
    ['2022-01-10', 'Expired 10 Jan 2025'],
    ['2026-07-10', 'Expires 10 Jul 2029'],
    ['2024-02-29', 'Expired 28 Feb 2027'],
  ]) {
    await pickIssueDate(issuedOn);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});

test('a certificate added offline clears the warning, and syncs with its photo', async () => {
  await launchSteward();
  await setConnected(false);
  await pressButton('Add certificate');
  await pickIssueDate('2026-07-10');
  await pressButton('Take a photo');
  await pressButton('Shutter');
  await pressButton('Save certificate');
  await restartApp();
  await screen.findByText('Your next shift');
  expect(screen.queryByText('Your SIA licence is missing')).toBeNull();

  await setConnected(true);
  await advanceTime(1000);
  const [{ imageFileId }] = server.getWrites('POST /certificates');
  expect(Object.keys(server.state.filesById)).toEqual([imageFileId]);
});

test('the photo is required while the camera works', async () => {
  await launchSteward();
  await pressButton('Add certificate');
  await pickIssueDate('2026-07-10');
  await pressButton('Save certificate');
  expectErrorOnFieldAndFooter('Take a photo of the document.');
  expect(server.getWrites('POST /certificates')).toEqual([]);
});

test('with the camera denied, a certificate saves without a photo', async () => {
  cameraState.isGranted = false;
  await launchSteward();
  await pressButton('Add certificate');
  await pickIssueDate('2026-07-10');
  await pressButton('Take a photo');
  await pressButton('Save certificate');
  expect(server.getWrites('POST /certificates')).toMatchObject([{ imageFileId: null }]);
});

test('a future issue date is blocked before it is queued', async () => {
  await launchSteward();
  await pressButton('Add certificate');
  await pickIssueDate('2027-07-11');
  await pressButton('Save certificate');
  expectErrorOnFieldAndFooter('The issue date can’t be in the future.');
});

async function openExpiringCertificate() {
  await launchSteward('2027-07-16');
  await openTab('Profile');
  await pressButton(/Certificates/);
  await pressButton(/Expiring/);
}

test('an expiring certificate opens the form for its renewal', async () => {
  await openExpiringCertificate();
  await pressButton('Add a new one');
  expect(screen.getByRole('button', { name: 'Type: SIA licence' })).toBeOnTheScreen();
});

test('a removed certificate leaves its required type missing', async () => {
  await openExpiringCertificate();
  await pressButton('Remove');
  await pressButton('Yes, remove it');
  expect(await screen.findByText('Missing')).toBeOnTheScreen();
});

test('an older certificate is listed on request, with the name of its archived type', async () => {
  await launchSteward('2028-07-01');
  const { certificates } = server.state;
  const archivedType = { typeId: randomUUID(), typeName: 'Induction' };
  certificates.push({ ...certificates[0], ...archivedType, id: randomUUID(), isPast: true });
  await advanceTime(2000);
  await openTab('Profile');
  await pressButton(/^Certificates/);
  expect(screen.queryByText('Induction')).toBeNull();
  await pressButton('Show older certificates');
  expect(screen.getByText('Induction')).toBeOnTheScreen();
});
