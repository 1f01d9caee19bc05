import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { deviceLock } from '../../services/device/deviceLock';
import { createMemoryServer } from '../memoryServer/createMemoryServer';
import { deviceEvents } from './deviceEvents';
import { buildOwnShift, buildUser, EVENT_DATE } from './fixtures';

const routeDirectory = join(__dirname, '../memoryServer/routes');
const routeModules = readdirSync(routeDirectory).map((fileName) =>
  jest.requireActual(join(routeDirectory, fileName)),
);

/** The in-memory server of the current test. */
export let server;
beforeEach(() => {
  server = createMemoryServer(routeModules);
});

// The adapter must be set before App is loaded, because its axios instance copies the defaults.
axios.defaults.adapter = (config) => server.adapter(config);
const App = jest.requireActual('../../App').default;

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** It starts one frame after the first signed-in screen has rendered. */
async function runBackgroundWork() {
  await advanceTime(20);
  await advanceTime(100);
}

export async function launchApp(props) {
  render(
    <App
      deviceLock={deviceLock}
      pushChannel={null}
      releases={null}
      fixedServerUrl="https://tabard.example.org"
      {...props}
    />,
  );
  await advanceTime(100);
  await runBackgroundWork();
}

/** Discards all in-memory state and keeps device storage. */
export async function restartApp(props) {
  await advanceTime(100);
  screen.unmount();
  await launchApp(props);
}

export async function pressByRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(50);
}

export const pressButton = (name) => pressByRole('button', name);
export const openTab = (label) => pressByRole('tab', new RegExp(label));

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function pickTime(label, time) {
  await pressButton(new RegExp(`^${label}:`));
  const date = new Date(`${EVENT_DATE}T${time}`);
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
  await pressButton('Done');
}

export async function signIn(user) {
  if (!server.state.users.includes(user)) server.state.users.push(user);
  await fillField('Work e-mail', user.email);
  await pressButton('Send me a code');
  await fillField('Sign-in code', server.state.codeRequests.at(-1).code);
  await screen.findByRole('heading', { name: 'My Shifts' });
  await runBackgroundWork();
}

export async function signOut() {
  await openTab('Profile');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}

export async function launchSignedIn(user, props) {
  await launchApp(props);
  await pressButton('Get started');
  await signIn(user);
}

/** Signs in a steward who has one shift, starting in 15 minutes. */
export async function launchWithShift(shiftOverrides) {
  const user = buildUser();
  const shift = buildOwnShift(user, shiftOverrides);
  server.state.shifts.push(shift);
  await launchSignedIn(user);
  return { user, shift };
}

export async function setConnected(isConnected) {
  server.isReachable = isConnected;
  act(() => deviceEvents.emit('netInfo', { isConnected }));
  await advanceTime(100);
}

export async function setAppState(appState) {
  act(() => deviceEvents.emit('appState', appState));
  await advanceTime(100);
}
