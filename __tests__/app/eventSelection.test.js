import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { addDaysToDate, HOUR_MS } from '../../rules/time';
import {
  fillField,
  launchSignedIn,
  pressButton,
  pressByRole,
  server,
  setConnected,
} from '../../test-utils/app/appDriver';
import { launchControlScreen, storeStaffedEvent } from '../../test-utils/app/boardFixtures';
import { openCaptainTool } from '../../test-utils/app/captainDriver';
import { buildUser } from '../../test-utils/app/fixtures';

const getEventSelector = () => screen.getByRole('button', { name: /^Event:/ });

async function selectEvent(name) {
  await pressButton(/^Event:/);
  await pressByRole('radio', new RegExp(name));
}

async function switchScreen(title) {
  await pressButton('Back');
  await pressButton(title);
}

beforeEach(() => {
  const { event } = storeStaffedEvent();
  const buildEvent = (name, dayOffset, rotaLocked) => ({
    ...event,
    id: randomUUID(),
    name,
    date: addDaysToDate(event.date, dayOffset),
    start: null,
    end: null,
    rotaLocked,
  });
  event.rotaLocked = true;
  server.state.events.push(buildEvent('Cup tie', 3, true), buildEvent('Summer fete', 10, false));
});

test('Who’s available opens on the next unlocked event', async () => {
  await launchControlScreen('Who’s available');
  expect(getEventSelector()).toHaveAccessibleName('Event: Summer fete');
});

test('a selected event carries over to another screen in the same group', async () => {
  await launchControlScreen('Live Board');
  await selectEvent('Cup tie');
  await switchScreen('Ready to open?');
  expect(getEventSelector()).toHaveAccessibleName('Event: Cup tie');
});

test('planning a later event leaves the Live Board on today’s', async () => {
  await launchControlScreen('Who’s available');
  await selectEvent('Cup tie');
  await switchScreen('Live Board');
  expect(getEventSelector()).toHaveAccessibleName('Event: Town v Rovers');
});

test('a selection expires at the end of the day', async () => {
  await launchControlScreen('Live Board');
  await selectEvent('Summer fete');
  jest.setSystemTime(Date.now() + 24 * HOUR_MS);
  await switchScreen('Live Board');
  expect(getEventSelector()).toHaveAccessibleName('Event: Cup tie');
});

test('an organisation with no events is offered no selector', async () => {
  server.state.events = [];
  await launchControlScreen('Live Board');
  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Event:/ })).toBeNull();
});

test('a captain’s empty inbox does not claim that the event has no concerns', async () => {
  await launchSignedIn(buildUser({ role: 'captain' }));
  await openCaptainTool(/Concern Inbox/);
  expect(await screen.findByText('No concerns to show')).toBeOnTheScreen();
});

describe('once earlier events are shown', () => {
  beforeEach(async () => {
    const { events } = server.state;
    const buildPastEvent = (name, date) => ({
      ...events.at(-1),
      id: randomUUID(),
      name,
      date,
      isPast: true,
    });
    events.push(buildPastEvent('Old final', '2021-03-01'), buildPastEvent('Replay', '2024-03-01'));
    await launchControlScreen('Who’s available');
    await pressButton(/^Event:/);
    await pressButton('Show earlier events');
  });

  async function searchOffline(searchText) {
    await setConnected(false);
    await fillField('Search', searchText);
    await screen.findByText('The earlier events couldn’t be loaded');
  }

  test('only they are listed, newest first', async () => {
    await screen.findByRole('radio', { name: /Old final/ });
    const options = screen.getAllByRole('radio');
    expect(options).toHaveLength(2);
    expect(options[0]).toHaveTextContent(/Replay/);
  });

  test('one can be selected', async () => {
    await pressByRole('radio', /Old final/);
    expect(await screen.findByRole('button', { name: 'Event: Old final' })).toBeOnTheScreen();
  });

  test('one is found by a search that cannot reach the server', async () => {
    await searchOffline('final');
    expect(screen.getByRole('radio', { name: /Old final/ })).toBeOnTheScreen();
  });

  test('a search that cannot reach the server does not report that nothing matches', async () => {
    await searchOffline('derby');
    expect(screen.queryByText('No matches')).toBeNull();
  });
});
