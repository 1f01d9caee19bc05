import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  restartApp,
  server,
  setConnected,
} from '../../test-utils/app/appDriver';
import { buildTeamRow, launchAsCaptain, openCaptainTool } from '../../test-utils/app/captainDriver';

const getSavedCounts = () => server.getWrites('POST /headcounts').map(({ count }) => count);

async function pressDigits(digits) {
  for (const digit of digits) await pressButton(digit);
}

let zone;
beforeEach(async () => {
  ({ zone } = await launchAsCaptain([]));
  await openCaptainTool('Headcount');
});

test('the zone of the captain’s posts is selected among several', async () => {
  server.state.venues[0].floors[0].zones.unshift({ ...zone, id: 'east', name: 'East Terrace' });
  server.state.boardRows = [buildTeamRow('Asha Patel', { zoneId: zone.id })];
  await advanceTime(2000);
  await restartApp();
  await openCaptainTool('Headcount');

  await pressButton('Zone: North Stand');
  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('a count of zero is saved', async () => {
  await pressDigits('0');
  await pressButton('Save headcount');
  expect(getSavedCounts()).toEqual([0]);
});

test('plus starts from the latest count', async () => {
  await pressDigits('41');
  await pressButton('Save headcount');
  await pressButton('Plus one');
  await pressButton('Save headcount');
  expect(getSavedCounts()).toEqual([41, 42]);
});

test('minus stops at zero', async () => {
  await pressButton('Minus one');
  expect(screen.getByLabelText('Count')).toHaveDisplayValue('0');
});

test('a count above 100,000 is blocked with the limit', async () => {
  await pressDigits('100001');
  expect(screen.getByText('Enter a whole number from 0 to 100,000.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Enter a count to save' })).toBeDisabled();
});

test('an offline count above capacity says to use the radio', async () => {
  await setConnected(false);
  await pressDigits('520');
  await pressButton('Save headcount');
  expect(
    screen.getByText('Saved, will sync. 20 over capacity: tell control by radio.'),
  ).toBeOnTheScreen();
});
