import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as Location from 'expo-location';
import { Dimensions, Linking } from 'react-native';
import { TEAM_POLL_MS } from '../../hooks/captain/useTeamRows';
import { buildInterval, MINUTE_MS, toInstant } from '../../rules/time';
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
import {
  buildTeamRow,
  launchAsCaptain,
  markArrived,
  openCaptainTool,
} from '../../test-utils/app/captainDriver';
import { buildUser, EVENT_DATE } from '../../test-utils/app/fixtures';

const getMarks = () => server.getWrites('POST /attendance');
const getRow = (name) => screen.getByLabelText(name);

async function openTeam(rows = [buildTeamRow('Asha Patel'), buildTeamRow('Ben Hughes')]) {
  await launchAsCaptain(rows);
  await openCaptainTool('Team');
  return rows;
}

describe('tapping a row', () => {
  test('marks that steward arrived', async () => {
    const [{ shiftId, userId, postId }] = await openTeam();
    fireEvent.press(getRow('Asha Patel'));
    await advanceTime(100);
    expect(getMarks()).toMatchObject([{ action: 'arrived', shiftId, userId, postId }]);
    expect(getRow('Asha Patel')).toHaveTextContent(/In 17:45/);
  });

  test('plays a haptic', async () => {
    await openTeam();
    await markArrived('Asha Patel');
    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  });

  test('never asks for a position', async () => {
    await openTeam();
    await markArrived('Asha Patel');
    expect(Location.getForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('nine times records one arrival', async () => {
    await openTeam();
    for (let tapCount = 0; tapCount < 9; tapCount += 1) fireEvent.press(getRow('Asha Patel'));
    await advanceTime(100);
    expect(getMarks()).toHaveLength(1);
  });

  test('can be undone before it is sent', async () => {
    await openTeam();
    await setConnected(false);
    await markArrived('Asha Patel');
    await pressButton('Undo');
    expect(getRow('Asha Patel')).toHaveTextContent(/Expected/);

    await setConnected(true);
    const [arrival, undo] = getMarks();
    expect(undo).toMatchObject({ action: 'undo', voidedEntryId: arrival.clientId });
  });
});

test('a team that includes the captain starts a fix for their own mark', async () => {
  const ownRow = buildTeamRow('Carys Morgan');
  await openTeam([ownRow]);
  ownRow.userId = server.state.users[0].id;
  await advanceTime(TEAM_POLL_MS);
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
});

describe('opening a name', () => {
  test('marks nothing', async () => {
    await openTeam();
    await pressButton('Asha Patel');
    expect(getMarks()).toEqual([]);
  });

  test('offers Stood down with a common reason', async () => {
    await openTeam();
    await pressButton('Asha Patel');
    await pressButton('Unwell');
    await pressButton('Mark stood down');
    expect(getMarks()).toMatchObject([{ action: 'stood_down', reason: 'Unwell' }]);
  });

  test('offers Left without a reason', async () => {
    await openTeam();
    await markArrived('Asha Patel');
    await pressButton('Asha Patel');
    await pressButton('Mark left');
    expect(getMarks().at(-1)).toMatchObject({ action: 'left', reason: null });
  });

  test('dismisses the toast of another steward’s mark', async () => {
    await openTeam();
    await markArrived('Asha Patel');
    await pressButton('Ben Hughes');
    expect(screen.queryByText('Asha Patel arrived')).toBeNull();
  });

  test('shows the timed history', async () => {
    await openTeam();
    await markArrived('Asha Patel');
    await pressButton('Asha Patel');
    expect(screen.getByText('Marked arrived 17:45')).toBeVisible();
  });

  describe('and undoing the arrival', () => {
    beforeEach(async () => {
      await openTeam();
      await markArrived('Asha Patel');
      await pressButton('Asha Patel');
      await pressButton('Undo');
    });

    test('offers Stood down instead of Left', () => {
      expect(screen.getByRole('button', { name: 'Mark stood down' })).toBeVisible();
    });

    test('leaves nothing to discard', async () => {
      await pressButton('Close');
      expect(screen.queryByText('Take off post')).toBeNull();
    });
  });

  test('offers a call', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openTeam([buildTeamRow('Asha Patel', { phone: '07700 900114' })]);
    await pressButton('Asha Patel');
    await pressButton('Call 07700 900114');
    expect(openUrl).toHaveBeenCalledWith('tel:07700900114');
  });
});

test('Late appears 10 minutes after the start with no network', async () => {
  await openTeam([buildTeamRow('Asha Patel', { start: toInstant(EVENT_DATE, '17:36') })]);
  await setConnected(false);
  expect(getRow('Asha Patel')).toHaveTextContent(/Expected/);
  await advanceTime(MINUTE_MS + 1000);
  expect(getRow('Asha Patel')).toHaveTextContent(/Late/);
});

describe('a steward with no arrival on a shift that has ended', () => {
  const endedInterval = buildInterval(EVENT_DATE, '12:00', '17:00');
  beforeEach(() => openTeam([buildTeamRow('Asha Patel', endedInterval)]));

  test('is shown as Never arrived instead of Late', () => {
    expect(getRow('Asha Patel')).toHaveTextContent(/Never arrived/);
    expect(screen.getByRole('checkbox', { name: 'Late: 0' })).toBeOnTheScreen();
  });

  test('can still be marked arrived', async () => {
    await markArrived('Asha Patel');
    expect(getMarks()).toMatchObject([{ action: 'arrived' }]);
  });
});

describe('with large text on a small phone', () => {
  const defaultWindow = Dimensions.get('window');
  beforeEach(async () => {
    Dimensions.set({ window: { ...defaultWindow, width: 360, fontScale: 1.6 } });
    await openTeam();
  });
  afterEach(() => act(() => Dimensions.set({ window: defaultWindow })));

  test('the status button marks a steward arrived', async () => {
    await markArrived('Asha Patel');
    expect(getRow('Asha Patel')).toHaveTextContent(/In 17:45/);
  });

  test('the briefing list omits portraits', async () => {
    await pressButton('Brief team');
    const item = await screen.findByRole('checkbox', { name: /Asha Patel/ });
    expect(item).not.toHaveTextContent(/AP/);
  });
});

test('a post leaves the list when a poll no longer has its shifts', async () => {
  const [keptRow] = await openTeam([
    buildTeamRow('Asha Patel'),
    buildTeamRow('Ben Hughes', { postId: 'gate-1', postName: 'Gate 1' }),
  ]);
  server.state.boardRows = [keptRow];
  await advanceTime(16_000);
  expect(screen.queryByText('Gate 1')).toBeNull();
  expect(getRow('Asha Patel')).toBeVisible();
});

describe('the Not arrived filter', () => {
  test('hides those who have arrived', async () => {
    await openTeam();
    await markArrived('Asha Patel');
    await pressByRole('checkbox', 'Not arrived: 1');
    expect(screen.queryByLabelText('Asha Patel')).toBeNull();
    expect(getRow('Ben Hughes')).toBeVisible();
  });

  test('keeps a row listed when it is marked', async () => {
    await openTeam();
    await pressByRole('checkbox', 'Not arrived: 2');
    await markArrived('Asha Patel');
    expect(getRow('Asha Patel')).toHaveTextContent(/Arrived/);
  });
});

describe('releasing the team', () => {
  const getReleasedUserIds = () =>
    getMarks()
      .filter(({ action }) => action === 'left')
      .map(({ userId }) => userId);

  test('marks only those on post as left', async () => {
    const rows = await openTeam(
      ['Asha Patel', 'Ben Hughes', 'Chloe Barker'].map((name) => buildTeamRow(name)),
    );
    await markArrived('Asha Patel');
    await markArrived('Ben Hughes');
    await pressButton('Release team');
    await pressButton('Release 2 stewards');
    expect(getReleasedUserIds()).toEqual([rows[0].userId, rows[1].userId]);
  });

  test('is not offered while a search hides some of the team', async () => {
    await openTeam();
    await markArrived('Asha Patel');
    await fillField('Name or tabard', 'Ben');
    expect(screen.queryByText('Release team')).toBeNull();
  });

  test('invents no time for a steward who was relieved earlier', async () => {
    const [, replacement] = await openTeam([
      buildTeamRow('Asha Patel', {
        status: 'arrived',
        ...buildInterval(EVENT_DATE, '15:00', '17:00'),
      }),
      buildTeamRow('Ben Hughes', buildInterval(EVENT_DATE, '17:00', '18:00')),
    ]);
    await markArrived('Ben Hughes');
    await pressButton('Release team');
    await pressButton('Release 1 steward');
    expect(getReleasedUserIds()).toEqual([replacement.userId]);
  });
});

test('a captain with no team is told what to expect', async () => {
  await launchSignedIn(buildUser({ role: 'captain' }));
  await openTab('Captain');
  expect(screen.getByText('No team to lead yet')).toBeVisible();
});
