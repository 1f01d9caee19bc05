import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import * as Passkeys from 'react-native-passkeys';
import {
  advanceTime,
  launchApp,
  launchSignedIn,
  openTab,
  pressButton,
  server,
  setConnected,
  signOut,
} from '../../test-utils/app/appDriver';
import { buildUser } from '../../test-utils/app/fixtures';

async function openProfile(userOverrides) {
  await launchSignedIn(buildUser(userOverrides));
  await openTab('Profile');
}

describe('passkeys', () => {
  async function addPasskey() {
    await openProfile();
    await pressButton(/Passkeys/);
    await pressButton('Add a passkey');
  }

  test('enrolment passes the server’s options to the system', async () => {
    await addPasskey();
    expect(Passkeys.create).toHaveBeenCalledWith({ challenge: 'create' });
    expect(await screen.findByText('iPhone')).toBeOnTheScreen();
  });

  test('a cancelled enrolment saves nothing', async () => {
    Passkeys.create.mockRejectedValue(new Error('UserCancelled'));
    await addPasskey();
    expect(screen.getByText(/No passkey was added/)).toBeOnTheScreen();
    expect(server.state.passkeys).toEqual([]);
  });

  test('an enrolled passkey signs in', async () => {
    await addPasskey();
    await pressButton('Back');
    await signOut();
    await pressButton('Sign in with a passkey');
    expect(await screen.findByRole('heading', { name: 'My Shifts' })).toBeOnTheScreen();
  });

  test('an unsupported device is offered only a code', async () => {
    Passkeys.isSupported.mockReturnValue(false);
    await launchApp();
    await pressButton('Get started');
    expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sign in with a passkey' })).toBeNull();
  });
});

describe('portrait', () => {
  test('one that is taken offline is sent on reconnecting', async () => {
    await openProfile();
    await setConnected(false);
    await pressButton(/Add your portrait/);
    await pressButton('Take a photo');
    await pressButton('Shutter');
    await pressButton('Save portrait');
    await setConnected(true);
    await advanceTime(1000);

    const [{ photoFileId }] = server.getWrites('POST /users/:id/portrait');
    expect(Object.keys(server.state.filesById)).toEqual([photoFileId]);
  });

  test('a steward who has one is not offered another', async () => {
    await openProfile({ photoUrl: '/api/files/portrait' });
    expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
    expect(screen.queryByText('Add your portrait')).toBeNull();
  });
});

describe('calendar', () => {
  const buildExpectedUrl = (scheme) =>
    `${scheme}://tabard.example.org/api/calendar/${server.state.calendarToken}/shifts.ics`;

  beforeEach(async () => {
    await openProfile();
    await pressButton(/^Calendar/);
    await pressButton('Get my address');
  });

  test('Subscribe opens a webcal address on the session’s server', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await pressButton('Subscribe');
    expect(openUrl).toHaveBeenCalledWith(buildExpectedUrl('webcal'));
  });

  test('Share address opens the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await pressButton('Share address');
    expect(share).toHaveBeenCalledWith({ message: buildExpectedUrl('https') });
  });

  test('the token is not written to AsyncStorage', async () => {
    await screen.findByText(buildExpectedUrl('https'));
    const storedPairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedPairs)).not.toContain(server.state.calendarToken);
  });
});

describe('Sync now', () => {
  beforeEach(async () => {
    await openProfile();
    await setConnected(false);
    await pressButton(/^Unsent items/);
  });

  test('says so when there is still no signal', async () => {
    await pressButton('Sync now');
    expect(await screen.findByText(/Still no signal/)).toBeOnTheScreen();
  });

  test('gives no warning once the server answers', async () => {
    server.isReachable = true;
    await pressButton('Sync now');
    expect(screen.queryByText(/Still no signal|Offline/)).toBeNull();
  });
});
