import { screen } from '@testing-library/react-native';
import ImageViewing from 'react-native-image-viewing';
import {
  launchSignedIn,
  pressButton,
  restartApp,
  setConnected,
} from '../../test-utils/app/appDriver';
import { storeStaffedEvent } from '../../test-utils/app/boardFixtures';
import { markArrived, openCaptainTool } from '../../test-utils/app/captainDriver';
import { buildUser } from '../../test-utils/app/fixtures';

const signInAsCaptain = () => launchSignedIn(buildUser({ name: 'Carys Morgan', role: 'captain' }));

async function openMap() {
  await signInAsCaptain();
  await openCaptainTool('Venue Map');
}

test('after an offline restart, a post’s pin counts a captain’s queued mark', async () => {
  storeStaffedEvent();
  await signInAsCaptain();
  await setConnected(false);
  await openCaptainTool('Team');
  await markArrived('Asha Patel');
  await restartApp();

  await openCaptainTool('Venue Map');
  expect(
    await screen.findByRole('button', { name: 'Gate 4: Some arrived, 1 of 2' }),
  ).toBeOnTheScreen();
});

test('a post’s pin opens to who is in position and who has not arrived', async () => {
  const { rows } = storeStaffedEvent();
  rows[1].status = 'arrived';
  await openMap();
  await pressButton(/^Gate 4:/);

  const texts = screen.getAllByText(/^(In position|Not arrived|Asha Patel|Ben Hughes)$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'In position',
    'Ben Hughes',
    'Not arrived',
    'Asha Patel',
  ]);
});

test('posts at one position are listed when their cluster is pressed', async () => {
  const { zone, post } = storeStaffedEvent();
  zone.posts.push({ ...post, id: 'search', name: 'Bag search' });
  await openMap();
  await pressButton('2 pins together');
  await pressButton('Bag search: Nobody due');

  expect(screen.getByRole('heading', { name: 'Bag search' })).toBeOnTheScreen();
});

test('the stored plan opens in the full-screen viewer', async () => {
  storeStaffedEvent();
  await openMap();
  await pressButton('Full screen');

  expect(screen.UNSAFE_getByType(ImageViewing).props.images).toEqual([
    { uri: expect.stringMatching(/^file:/) },
  ]);
});
