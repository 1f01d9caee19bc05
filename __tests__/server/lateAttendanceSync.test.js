import { createEventFixture, toEventInstant } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

describe('a shift that changed while the phone was offline', () => {
  /** Books 18:00 to 22:00. `syncAction` sends, at 22:30, an action that was queued at `time`. */
  async function createOfflineFixture() {
    const fixture = await createEventFixture(server);
    let shift = await fixture.saveShift();
    const shiftId = shift.id;

    async function changeShift(time, changes) {
      server.setTime(toEventInstant(time));
      shift = await fixture.saveShift({ ...shift, ...changes });
    }

    function syncAction(action, time, lastServerTime = toEventInstant('15:00')) {
      server.setTime(toEventInstant('22:30'));
      const body = { shiftId, action, deviceAt: toEventInstant(time), lastServerTime };
      return fixture.steward.postFieldWrite('/attendance', body);
    }

    return { ...fixture, changeShift, syncAction };
  }

  async function createHandoverFixture() {
    const fixture = await createOfflineFixture();
    const replacement = await fixture.createUser('Ben Hughes');
    await fixture.changeShift('18:15', { userId: replacement.id });
    return fixture;
  }

  test('a steward who was replaced mid-shift keeps their times, flagged', async () => {
    const { syncAction, getBoardRows } = await createHandoverFixture();
    await syncAction('check_in', '18:20');
    await syncAction('check_out', '22:00');
    expect(await getBoardRows()).toMatchObject([
      {
        name: 'Asha Patel',
        end: toEventInstant('18:15'),
        checkInAt: toEventInstant('18:20'),
        checkOutAt: toEventInstant('22:00'),
        entries: [{ flags: ['outside_window'] }, { flags: [] }],
      },
      { name: 'Ben Hughes', status: 'expected' },
    ]);
  });

  test('a check-in is refused if lastServerTime is after the change', async () => {
    const { syncAction } = await createHandoverFixture();
    const { status, body } = await syncAction('check_in', '18:20', toEventInstant('18:16'));
    expect(status).toBe(409);
    expect(body.error.message).toMatch(/ended at 18:15/);
  });

  test('a check-in outside both the old and the new window is refused', async () => {
    const { syncAction } = await createHandoverFixture();
    expect((await syncAction('check_in', '22:05')).status).toBe(409);
  });

  test('a check-in is accepted after two unseen changes of the start', async () => {
    const { changeShift, syncAction } = await createOfflineFixture();
    await changeShift('16:00', { start: toEventInstant('20:30') });
    await changeShift('17:00', { start: toEventInstant('21:00') });
    const { body } = await syncAction('check_in', '17:55');
    expect(body).toMatchObject({ status: 'arrived', flags: ['outside_window'] });
  });

  test('without lastServerTime, the window at occurredAt applies', async () => {
    const { changeShift, syncAction } = await createOfflineFixture();
    await changeShift('18:00', { start: toEventInstant('21:00') });
    expect((await syncAction('check_in', '18:05', null)).status).toBe(409);
    expect((await syncAction('check_in', '17:55', null)).body.status).toBe('arrived');
  });

  test('a check-in on the old date of a postponed event is refused', async () => {
    const { admin, event, syncAction } = await createOfflineFixture();
    server.setTime(toEventInstant('16:00'));
    await admin.ok.patch(`/events/${event.id}`, { date: '2027-07-17' });
    expect((await syncAction('check_in', '17:55')).status).toBe(409);
  });
});
