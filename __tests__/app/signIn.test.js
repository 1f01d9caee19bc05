import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import {
  fillField,
  launchApp,
  launchWithShift,
  pressButton,
  restartApp,
  server,
} from '../../test-utils/app/appDriver';
import { cameraState } from '../../test-utils/app/fakeCamera';
import { buildUser } from '../../test-utils/app/fixtures';

async function enterServerAddress(address) {
  await launchApp({ fixedServerUrl: null });
  await pressButton('Get started');
  await fillField('Server address', address);
  await pressButton('Connect');
}

async function openServerScanner() {
  await launchApp({ fixedServerUrl: null });
  await pressButton('Get started');
  await pressButton('Scan QR code');
}

test('a scanned server address is used only after it is confirmed', async () => {
  await openServerScanner();
  const data = 'https://tabard.example.org/';
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data });
  expect(await screen.findByDisplayValue(data)).toBeOnTheScreen();
  await pressButton('Connect');
  expect(await screen.findByText('Connected to https://tabard.example.org')).toBeOnTheScreen();
});

test('with the camera denied, the scanner suggests typing the address', async () => {
  cameraState.isGranted = false;
  await openServerScanner();
  expect(await screen.findByText(/type the address instead/)).toBeOnTheScreen();
});

test('a typed server address is normalised to its HTTPS origin', async () => {
  await enterServerAddress(' Tabard.Example.org/shifts ');
  expect(await screen.findByText('Connected to https://tabard.example.org')).toBeOnTheScreen();
});

test('an HTTP server address is rejected', async () => {
  await enterServerAddress('http://tabard.example.org');
  expect(screen.getByText(/Enter a secure address/)).toBeOnTheScreen();
});

test('an address that is not a Tabard server is rejected', async () => {
  server.injectFaults('GET /health', [{ htmlStatus: 200 }]);
  await enterServerAddress('example.org');
  expect(screen.getByText(/No Tabard server answered/)).toBeOnTheScreen();
});

test('the chosen server is kept after a restart', async () => {
  await enterServerAddress('tabard.example.org');
  await restartApp({ fixedServerUrl: null });
  expect(await screen.findByText('Connected to https://tabard.example.org')).toBeOnTheScreen();
});

test('Change server returns to the server set-up', async () => {
  await enterServerAddress('tabard.example.org');
  await pressButton('Change server');
  expect(screen.getByRole('heading', { name: 'Connect to your venue' })).toBeOnTheScreen();
});

describe('with accounts in two organisations', () => {
  const user = buildUser();
  const organisations = [
    { id: 'town', name: 'Aldermoor Town FC' },
    { id: 'arena', name: 'Wexcombe Arena' },
  ];

  beforeEach(async () => {
    server.state.users.push(user);
    server.injectFaults('POST /auth/verify-code', [
      { response: { status: 200, body: { organisations } } },
    ]);
    await launchApp();
    await pressButton('Get started');
    await fillField('Work e-mail', user.email);
    await pressButton('Send me a code');
    await fillField('Sign-in code', server.state.codeRequests[0].code);
  });

  test('a slow choice shows progress', async () => {
    server.injectFaults('POST /auth/verify-code', ['hang']);
    await pressButton(/Wexcombe Arena/);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('Start again keeps the e-mail address', async () => {
    await pressButton('Start again');
    expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue(user.email);
  });
});

test('the token is stored in the keychain and not in AsyncStorage', async () => {
  await launchWithShift();
  const [token] = Object.keys(server.state.usersByToken);
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.any(String),
    expect.stringContaining(token),
    {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    },
  );
  const storedPairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedPairs)).not.toContain(token);
});

test('a keychain read error does not sign the user out', async () => {
  await launchWithShift();
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await restartApp();
  await pressButton('Try again');
  expect(await screen.findByText('Town v Rovers')).toBeOnTheScreen();
});
