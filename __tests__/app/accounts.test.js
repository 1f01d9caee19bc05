import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  launchSignedIn,
  openTab,
  pressButton,
  pressByRole,
  server,
  setConnected,
} from '../../test-utils/app/appDriver';
import { buildUser } from '../../test-utils/app/fixtures';
import { stubPickedDocument } from '../../test-utils/app/pickedDocuments';
import { MemoryApiError } from '../../test-utils/memoryServer/createMemoryServer';

beforeEach(async () => {
  server.state.users.push(buildUser(), buildUser({ name: 'Siân Price', tabardNumber: '7' }));
  await launchSignedIn(buildUser({ name: 'Sam Okafor', role: 'admin' }));
  await openTab('Control');
  await pressButton(/^Accounts/);
});

async function deactivateAccount(name) {
  await pressButton(name);
  await pressButton(/^Deactivate/);
  await pressButton('Yes, deactivate');
}

test('search ignores case and accents', async () => {
  await fillField('Search name, e-mail or tabard', 'SIAN');
  await advanceTime(200);
  expect(screen.getByText('Siân Price')).toBeOnTheScreen();
  expect(screen.queryByText('Asha Patel')).toBeNull();
});

test('an account stays open while it is requested again after its deactivation', async () => {
  await pressButton(/Asha Patel/);
  await pressButton(/^Deactivate/);
  server.injectFaults('GET /users', [null, 'hang']);
  await pressButton('Yes, deactivate');
  await advanceTime(200);
  expect(screen.getByRole('button', { name: /^Reactivate/ })).toBeOnTheScreen();
});

test('a deactivation sends only the active field', async () => {
  await deactivateAccount(/Asha Patel/);
  expect(server.getWrites('PATCH /users/:id')).toEqual([
    { active: false, clientId: expect.any(String) },
  ]);
});

test('a refused deactivation shows the reason', async () => {
  const message = 'This is the last active admin.';
  server.injectFaults('PATCH /users/:id', [new MemoryApiError(409, 'last_admin', message)]);
  await deactivateAccount(/Sam Okafor/);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('an account opens Licences with only that person’s rows', async () => {
  const licences = [{ typeId: 'sia', state: 'missing' }];
  server.state.licenceHolders = server.state.users.map((user) => ({ ...user, licences }));
  await pressButton(/Asha Patel/);
  await pressButton(/^Licences/);

  expect(await screen.findByRole('button', { name: /Asha Patel/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Siân Price/ })).toBeNull();
});

describe('import', () => {
  const bytes = new TextEncoder().encode('Name,Email\nBen Hughes,ben@example.org');

  beforeEach(async () => {
    stubPickedDocument({ name: 'staff.csv', bytes });
    server.state.importReport = {
      created: 1,
      updated: 0,
      unchanged: 0,
      problems: [],
      ignoredColumns: [],
      ignoredSheets: [],
    };
    await pressButton('Import');
  });

  const listImportQueries = () =>
    server.writes
      .filter(({ endpoint }) => endpoint === 'POST /users/import')
      .map(({ query }) => query);

  test('choosing a file requests only a dry run', async () => {
    await pressButton('Choose a file');
    expect(listImportQueries()).toMatchObject([{ dryRun: true }]);
  });

  test('a retry after a lost response reuses the clientId', async () => {
    await pressButton('Choose a file');
    server.injectFaults('POST /users/import', ['drop_response']);
    await pressButton('Import 1 person');
    await pressButton('Import 1 person');

    const [, firstAttempt, secondAttempt] = listImportQueries();
    expect(secondAttempt.clientId).toBe(firstAttempt.clientId);
  });

  test('choosing another file keeps the import options', async () => {
    await pressButton('Choose a file');
    await pressByRole('switch', 'Send invitations now');
    stubPickedDocument({ name: 'corrected.csv', bytes });
    await pressButton('Change');
    await screen.findByText('corrected.csv');
    await pressButton('Import 1 person');

    expect(listImportQueries().at(-1)).toMatchObject({ invite: true });
  });

  test('offline, it says that the server cannot be reached', async () => {
    await setConnected(false);
    await pressButton('Choose a file');
    expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();
  });
});

describe('a deactivated account', () => {
  beforeEach(async () => {
    server.state.users.push(buildUser({ name: 'Huw Evans', active: false }));
    await advanceTime(15_000);
  });

  test('is listed on request, and not stored', async () => {
    await pressButton('Show deactivated accounts');
    expect(await screen.findByText('Huw Evans')).toBeOnTheScreen();
    const storedText = String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(storedText).toContain('Siân Price');
    expect(storedText).not.toContain('Huw Evans');
  });

  test('that is listed opens after the connection is lost', async () => {
    await pressButton('Show deactivated accounts');
    await setConnected(false);
    await pressButton(/Huw Evans/);
    expect(screen.getByRole('button', { name: /^Reactivate/ })).toBeOnTheScreen();
  });

  test('can be found by search and reactivated', async () => {
    await fillField('Search name, e-mail or tabard', 'huw');
    await advanceTime(200);
    await pressButton(/Huw Evans/);
    await pressButton(/^Reactivate/);
    await pressButton('Yes, reactivate');
    expect(server.getWrites('PATCH /users/:id')).toMatchObject([{ active: true }]);
  });
});
