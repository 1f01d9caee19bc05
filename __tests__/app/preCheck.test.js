import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  pressButton,
  restartApp,
  server,
  setConnected,
} from '../../test-utils/app/appDriver';
import { CHECKLIST_ITEMS, launchAtEvent, takePhoto } from '../../test-utils/app/concernDriver';
import { bytesByUri } from '../../test-utils/app/fakeFileSystem';

const getSentChecks = () => server.getWrites('POST /pre-checks');
const getItem = (index) => within(screen.getByLabelText(CHECKLIST_ITEMS[index].text));

async function openPreCheck() {
  await pressButton(/Town v Rovers/);
  await pressButton(/^Pre-check/);
}

async function markItems(...results) {
  for (const [index, result] of results.entries()) {
    fireEvent.press(getItem(index).getByRole('radio', { name: result }));
    await advanceTime(0);
  }
}

let fixture;
beforeEach(async () => {
  fixture = await launchAtEvent();
});

test('no item defaults to OK', async () => {
  await openPreCheck();
  await pressButton('Submit');
  expect(screen.getAllByText('Mark this item OK or Issue.')).toHaveLength(2);
  expect(getSentChecks()).toEqual([]);
});

test('a checklist that was never opened can be done after an offline restart', async () => {
  await setConnected(false);
  await restartApp();
  await openPreCheck();
  await markItems('OK', 'Issue');
  await fillField('What is the issue?', 'Bolt seized');
  await takePhoto();
  await pressButton('Submit');
  expect(screen.getByText(/Control has not got this yet/)).toBeOnTheScreen();

  await setConnected(true);
  await advanceTime(1000);
  const [photoFileId] = Object.keys(server.state.filesById);
  expect(getSentChecks()).toMatchObject([
    { results: [{ result: 'OK' }, { result: 'Issue', note: 'Bolt seized', photoFileId }] },
  ]);
});

test('an item marked OK can carry a note', async () => {
  await openPreCheck();
  await markItems('OK', 'OK');
  fireEvent.press(getItem(1).getByRole('button', { name: 'Add a note or photo' }));
  await fillField('Note (optional)', 'Oiled today');
  await pressButton('Submit');
  expect(getSentChecks()[0].results[1]).toMatchObject({ result: 'OK', note: 'Oiled today' });
});

test('a repeated check starts unmarked', async () => {
  await openPreCheck();
  await markItems('OK', 'OK');
  await pressButton('Submit');
  await pressButton('Check again');
  expect(screen.getByText('0 of 2 checked')).toBeOnTheScreen();
});

test('a started check keeps its marks and wording when the checklist changes', async () => {
  await openPreCheck();
  await markItems('OK', 'OK');
  fixture.template.items = [{ id: 'route', text: 'Reworded' }];
  await restartApp();
  await openPreCheck();
  await pressButton('Submit');
  expect(getSentChecks()).toMatchObject([
    { results: [{ text: 'Exit route is clear' }, { text: 'Gate opens freely' }] },
  ]);
});

test('the photo of an abandoned check is deleted once its shift is no longer listed', async () => {
  await openPreCheck();
  await markItems('Issue');
  await takePhoto();
  expect(bytesByUri.size).toBe(1);

  server.state.shifts = [];
  await advanceTime(16_000);
  await restartApp();
  expect(bytesByUri.size).toBe(0);
});

test('My Shifts offers the pre-check from check-in until it is done', async () => {
  await pressButton('Open badge to check in');
  await pressButton('Check in');
  await pressButton('Back');

  await pressButton('Start your pre-check');
  await markItems('OK', 'OK');
  await setConnected(false);
  await pressButton('Submit');
  await pressButton('Back');
  expect(screen.queryByRole('button', { name: 'Start your pre-check' })).toBeNull();
});
