import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  launchSignedIn,
  openTab,
  pressButton,
  pressByRole,
  restartApp,
  server,
  setConnected,
} from '../../test-utils/app/appDriver';
import { buildUser } from '../../test-utils/app/fixtures';
import { stubPickedDocument } from '../../test-utils/app/pickedDocuments';
import { MemoryApiError } from '../../test-utils/memoryServer/createMemoryServer';

const PLAN_FILE = { name: 'ground.png', bytes: new Uint8Array([1, 2, 3]) };
const REFUSAL = new MemoryApiError(400, 'unreadable_file', 'That isn’t a picture we can read.');

function buildVenue() {
  const [venueId, floorId, zoneId] = [randomUUID(), randomUUID(), randomUUID()];
  const post = { id: randomUUID(), zoneId, name: 'Gate 4', x: 0, y: 0, requiredTypeIds: [] };
  const zone = { id: zoneId, floorId, name: 'North Stand', capacity: 0, posts: [post] };
  const floor = { id: floorId, venueId, label: 'Ground level', widthPx: 1600, heightPx: 1000 };
  return { id: venueId, name: 'Aldermoor Park', floors: [{ ...floor, zones: [zone] }] };
}

async function uploadPlan(file = PLAN_FILE) {
  stubPickedDocument(file);
  await pressButton('Upload plan');
  await advanceTime(200);
}

async function openVenue() {
  await openTab('Control');
  await pressButton(/Events & Posts/);
  await pressByRole('radio', 'Venues & posts');
  await pressButton(/Aldermoor Park/);
}

beforeEach(async () => {
  server.state.venues.push(buildVenue());
  await launchSignedIn(buildUser({ role: 'admin' }));
  await openVenue();
});

test('an accepted upload becomes the floor’s plan', async () => {
  await uploadPlan();

  const [fileId] = Object.keys(server.state.filesById);
  expect(server.getWrites('PATCH /floors/:id')).toMatchObject([{ planFileId: fileId }]);
  expect(screen.getByRole('button', { name: 'Replace plan' })).toBeOnTheScreen();
});

test('an upload in flight shows its progress', async () => {
  server.injectFaults('PUT /files/:id', ['hang']);
  await uploadPlan();

  expect(screen.getByRole('progressbar', { name: 'Uploading ground.png' })).toBeOnTheScreen();
});

test('a plan chosen offline and later refused is reported and never linked', async () => {
  await setConnected(false);
  await uploadPlan();
  server.injectFaults('PUT /files/:id', [REFUSAL]);
  await setConnected(true);

  expect(await screen.findByText('That isn’t a picture we can read.')).toBeOnTheScreen();
  expect(server.getWrites('PATCH /floors/:id')).toEqual([]);
});

test('a plan chosen offline is linked after a restart and reconnection', async () => {
  await setConnected(false);
  await uploadPlan();
  await restartApp();
  await setConnected(true);
  await advanceTime(200);

  expect(server.getWrites('PATCH /floors/:id')).toHaveLength(1);
});

test('a file over 10 MB is refused without being uploaded', async () => {
  await uploadPlan({ ...PLAN_FILE, size: 10 * 1024 * 1024 + 1 });

  expect(screen.getByText('That is over the limit of 10 MB.')).toBeOnTheScreen();
  expect(server.state.filesById).toEqual({});
});

test('a post cannot be saved until it is placed on the plan', async () => {
  await pressButton('Add post to North Stand');
  await pressButton('Save');

  expect(screen.getByText('Tap the plan to place the pin.')).toBeOnTheScreen();
});

test('a zone can be added offline to a floor that has not been sent yet', async () => {
  await setConnected(false);
  await pressButton('Add floor');
  await fillField('Floor name', 'Upper tier');
  await pressButton('Save');
  await pressButton('Add zone');
  await fillField('Zone name', 'Boxes');
  await fillField('Capacity', '350');
  await pressButton('Save');

  expect(screen.getByRole('radio', { name: 'Upper tier' })).toBeChecked();
  expect(screen.getByText('Capacity 350 · 0 posts')).toBeOnTheScreen();
});

test('editing a post sends only the changed field', async () => {
  await pressButton('No checklist');
  await fillField('Post name', 'Gate 4a');
  await pressButton('Save');

  expect(server.getWrites('PATCH /posts/:id')).toEqual([
    { clientId: expect.any(String), name: 'Gate 4a' },
  ]);
});

describe('archived posts', () => {
  async function addArchivedPosts(count) {
    const [{ posts }] = server.state.venues[0].floors[0].zones;
    for (let number = 1; number <= count; number += 1) {
      posts.push({ ...posts[0], id: randomUUID(), name: `Kiosk ${number}`, archived: true });
    }
    await advanceTime(3000);
  }

  test('are requested 50 at a time', async () => {
    await addArchivedPosts(51);
    await pressButton('Archived (51)');
    await screen.findByText('Kiosk 50');
    expect(screen.queryByText('Kiosk 51')).toBeNull();
    await pressButton('Show more archived items');
    expect(screen.getAllByText(/^Kiosk/)).toHaveLength(51);
  });

  test('in a cache from release 1.1.0 are listed offline', async () => {
    await addArchivedPosts(1);
    await setConnected(false);
    const storageKey = (await AsyncStorage.getAllKeys()).find((key) => key.includes('"venues"'));
    const entry = JSON.parse(await AsyncStorage.getItem(storageKey));
    entry.data.body = { items: server.state.venues };
    await AsyncStorage.setItem(storageKey, JSON.stringify(entry));
    await restartApp();
    await openVenue();
    await pressButton('Archived (1)');
    expect(screen.getByRole('button', { name: 'Restore Kiosk 1' })).toBeOnTheScreen();
  });

  test('that fail to load can be requested again', async () => {
    await addArchivedPosts(1);
    server.injectFaults('GET /venues/:id/archived', ['drop_response']);
    await pressButton('Archived (1)');
    await pressButton('Retry');
    expect(screen.getByText('Kiosk 1')).toBeOnTheScreen();
  });

  test('restored offline return to their zone once the restore is sent', async () => {
    await addArchivedPosts(1);
    await pressButton('Archived (1)');
    await setConnected(false);
    await pressButton('Restore Kiosk 1');
    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
    await setConnected(true);
    expect(await screen.findByText(/2 posts$/)).toBeOnTheScreen();
    expect(screen.queryByText('Archived (1)')).toBeNull();
  });
});
