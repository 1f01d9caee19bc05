import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  launchWithShift,
  pressButton,
  restartApp,
  server,
  setConnected,
} from '../../test-utils/app/appDriver';

async function openAbsenceScreen() {
  await pressButton(/^18:00/);
  await pressButton(/^I can’t make it/);
}

async function reportAbsence(reason) {
  await openAbsenceScreen();
  await fillField('Reason', reason);
  await pressButton('Tell control');
}

test('an absence needs a reason', async () => {
  await launchWithShift();
  await reportAbsence(' ');
  expect(screen.getByText('Say why you can’t make it.')).toBeOnTheScreen();
  expect(server.getWrites('POST /absences')).toEqual([]);
});

test('an absence reported offline says that control has not received it', async () => {
  await launchWithShift();
  await setConnected(false);
  await reportAbsence('Unwell');
  expect(screen.getByText(/Control has not got this yet/)).toBeOnTheScreen();
});

test('an absence reported offline is sent once after a restart', async () => {
  const { shift } = await launchWithShift();
  await setConnected(false);
  await reportAbsence('Unwell');
  await restartApp();
  await setConnected(true);
  await advanceTime(3000);
  await openAbsenceScreen();
  expect(screen.getByText('Control has been told')).toBeOnTheScreen();
  expect(server.getWrites('POST /absences')).toMatchObject([
    { shiftId: shift.id, reason: 'Unwell' },
  ]);
});

test('My Shifts tags a shift that has an absence', async () => {
  await launchWithShift();
  await reportAbsence('Unwell');
  await restartApp();

  expect(screen.getByRole('button', { name: /Can’t make it/ })).toBeOnTheScreen();
});

test('an absence can be withdrawn', async () => {
  await launchWithShift();
  await reportAbsence('Unwell');
  await pressButton('I can make it after all');
  expect(server.getWrites('POST /absences/:id/withdraw')).toHaveLength(1);
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('');
});
