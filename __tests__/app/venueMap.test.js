import { fireEvent, render, screen } from '@testing-library/react-native';
import ImageViewing from 'react-native-image-viewing';
import { MapLegend } from '../../components/StaffingMap/MapLegend';
import {
  launchSignedIn,
  pressButton,
  restartApp,
  setConnected,
} from '../../test-utils/app/appDriver';
import { storeStaffedEvent } from '../../test-utils/app/boardFixtures';
import { markArrived, openCaptainTool } from '../../test-utils/app/captainDriver';
import { buildUser } from '../../test-utils/app/fixtures';
import { buildConcernPin } from '../../utils/coverage';

const signInAsCaptain = () => launchSignedIn(buildUser({ name: 'Carys Morgan', role: 'captain' }));

async function openMap() {
  await openCaptainTool('Venue Map');
  const nativeEvent = { layout: { width: 360, height: 480 } };
  fireEvent(await screen.findByLabelText(/^Plan of/), 'layout', { nativeEvent });
}

test('after an offline restart, a post’s pin counts a captain’s queued mark', async () => {
  storeStaffedEvent();
  await signInAsCaptain();
  await setConnected(false);
  await openCaptainTool('Team');
  await markArrived('Asha Patel');
  await restartApp();

  await openMap();
  expect(
    await screen.findByRole('button', { name: 'Gate 4: Some arrived, 1 of 2' }),
  ).toBeOnTheScreen();
});

test('a post’s pin opens to who has not arrived, then who is in position', async () => {
  const { rows } = storeStaffedEvent();
  rows[1].status = 'arrived';
  await signInAsCaptain();
  await openMap();
  await pressButton(/^Gate 4:/);

  const texts = screen.getAllByText(/^(In position|Not arrived|Asha Patel|Ben Hughes)$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'Not arrived',
    'Asha Patel',
    'In position',
    'Ben Hughes',
  ]);
});

test('posts at one position are listed when their cluster is pressed', async () => {
  const { zone, post } = storeStaffedEvent();
  zone.posts.push({ ...post, id: 'search', name: 'Bag search' });
  await signInAsCaptain();
  await openMap();
  await pressButton('2 pins together');
  await pressButton('Bag search: Nobody due');

  expect(screen.getByRole('heading', { name: 'Bag search' })).toBeOnTheScreen();
});

test('the legend counts urgent concerns separately', () => {
  render(
    <MapLegend posts={[]} concerns={[{ urgent: true }, { urgent: false }, { urgent: false }]} />,
  );
  expect(screen.getByText('Urgent 1')).toBeOnTheScreen();
  expect(screen.getByText('Other concerns 2')).toBeOnTheScreen();
});

describe('a concern’s pin', () => {
  const concern = { category: 'Medical', postName: 'Gate 4', status: 'open', planFileId: 'plan-1' };

  test('is marked if the floor has a different plan', () => {
    expect(buildConcernPin(concern, { planFileId: 'plan-2' })).toMatchObject({
      text: '?',
      label: 'Concern: Medical near Gate 4, Open. Pinned on a different plan',
    });
  });

  test('is not marked if the floor has the same plan', () => {
    expect(buildConcernPin(concern, { planFileId: 'plan-1' }).text).toBeNull();
  });
});

test('the stored plan opens in the full-screen viewer', async () => {
  storeStaffedEvent();
  await signInAsCaptain();
  await openMap();
  await pressButton('Full screen');

  expect(screen.UNSAFE_getByType(ImageViewing).props.images).toEqual([
    { uri: expect.stringMatching(/^file:/) },
  ]);
});
