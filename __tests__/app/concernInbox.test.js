import { randomUUID } from 'node:crypto';
import { screen, within } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { MINUTE_MS, toIso } from '../../rules/time';
import {
  advanceTime,
  fillField,
  launchSignedIn,
  openTab,
  pressButton,
  pressByRole,
  server,
  setAppState,
} from '../../test-utils/app/appDriver';
import { addEvent } from '../../test-utils/app/concernDriver';
import { buildUser } from '../../test-utils/app/fixtures';
import { MemoryApiError } from '../../test-utils/memoryServer/createMemoryServer';

let fixture;
beforeEach(async () => {
  fixture = addEvent();
  await launchSignedIn(buildUser({ name: 'Sam Okafor', role: 'admin' }));
});

function addConcern({ ageMinutes = 0, ...overrides } = {}) {
  server.state.concerns.push({
    id: randomUUID(),
    eventId: fixture.event.id,
    userId: randomUUID(),
    reporterName: 'Asha Patel',
    category: 'Medical',
    description: 'Man with chest pain',
    floorLabel: 'Ground level',
    postName: 'Gate 4',
    planWidthPx: 1600,
    planHeightPx: 1000,
    x: 0.25,
    y: 0.25,
    createdAt: toIso(Date.now() - ageMinutes * MINUTE_MS),
    status: 'open',
    updates: [],
    ...overrides,
  });
}

async function openInbox() {
  await openTab('Control');
  await pressButton(/Concern Inbox/);
}

test('a new concern raises a toast and a count on the Control tab within 5 s', async () => {
  addConcern();
  await advanceTime(5000);
  expect(screen.getByText('New concern. Medical near Gate 4')).toBeOnTheScreen();
  expect(within(screen.getByRole('tab', { name: /Control/ })).getByText('1')).toBeOnTheScreen();
});

test('a new concern raises a notification while the app is hidden', async () => {
  await setAppState('background');
  addConcern({ urgent: true });
  await advanceTime(5000);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: 'New concern', body: 'Urgent: Medical near Gate 4' } }],
  ]);
});

test('urgent concerns come first, then the oldest unanswered', async () => {
  addConcern({ description: 'Case withdrawn', status: 'withdrawn', urgent: true, ageMinutes: 50 });
  addConcern({ description: 'Case acknowledged', status: 'acknowledged', ageMinutes: 40 });
  addConcern({ description: 'Case new', ageMinutes: 2 });
  addConcern({ description: 'Case old', ageMinutes: 30 });
  addConcern({ description: 'Case urgent', urgent: true, ageMinutes: 1 });
  await openInbox();
  expect(screen.getAllByText(/^Case /).map((text) => text.props.children)).toEqual([
    'Case urgent',
    'Case old',
    'Case new',
    'Case acknowledged',
    'Case withdrawn',
  ]);
});

test('pressing a figure filters the list', async () => {
  addConcern({ description: 'Case open' });
  addConcern({ description: 'Case acknowledged', status: 'acknowledged' });
  await openInbox();
  await pressByRole('checkbox', 'Acknowledged: 1');
  expect(screen.getByText(/^Case /)).toHaveTextContent('Case acknowledged');
});

test('open concerns at another event are pointed out', async () => {
  addConcern({ eventId: randomUUID(), eventName: 'Summer fete' });
  await advanceTime(3000);
  await openInbox();
  expect(screen.getByRole('button', { name: '1 open at another event' })).toBeOnTheScreen();
});

test('a refused answer shows the reason and keeps the note', async () => {
  addConcern();
  await openInbox();
  await pressButton(/Man with chest pain/);
  const refusal = new MemoryApiError(409, 'rule_violation', 'Already withdrawn.');
  server.injectFaults('POST /concerns/:id/resolve', [refusal]);
  await fillField('Note', 'Medics attended');
  await pressButton('Resolve');
  expect(screen.getByText('Already withdrawn.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Medics attended');
});
