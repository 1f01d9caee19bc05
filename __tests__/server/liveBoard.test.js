import { countBlockedQueries } from '../../test-utils/server/countBlockedQueries.js';
import { createEventFixture, toEventInstant } from '../../test-utils/server/fixtures.js';
import {
  createLicensedPostFixture,
  EXPIRED_ISSUE_DATE,
  LAST_DAY_ISSUE_DATE,
  VALID_ISSUE_DATE,
} from '../../test-utils/server/licensedPostFixture.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';
import { waitUntil } from '../../test-utils/server/waitUntil.js';

const server = setUpTestServer();

describe('a board that has already been cached', () => {
  let fixture;
  let shift;
  let certificateType;

  beforeEach(async () => {
    server.setTime(toEventInstant('17:30'));
    fixture = await createEventFixture(server);
    certificateType = await fixture.admin.ok.post('/certificate-types', {
      name: 'Induction',
      requiredForRole: true,
    });
    shift = await fixture.saveShift();
    await fixture.getBoardRows();
  });

  test('shows a new check-in', async () => {
    await fixture.steward.ok.postFieldWrite('/attendance', {
      shiftId: shift.id,
      action: 'check_in',
    });
    expect(await fixture.getBoardRows()).toMatchObject([{ status: 'arrived' }]);
  });

  test('shows a moved shift', async () => {
    await fixture.saveShift({ ...shift, postId: fixture.otherPost.id });
    expect(await fixture.getBoardRows()).toMatchObject([{ postName: 'Gate 5' }]);
  });

  test.each([
    ['/users', 'steward', 'name'],
    ['/posts', 'post', 'postName'],
    ['/zones', 'zone', 'zoneName'],
    ['/teams', 'team', 'teamName'],
  ])('shows a name changed through %s', async (path, recordName, rowField) => {
    await fixture.admin.ok.patch(`${path}/${fixture[recordName].id}`, { name: 'Renamed' });
    expect(await fixture.getBoardRows()).toMatchObject([{ [rowField]: 'Renamed' }]);
  });

  test('shows that a certificate type is no longer required', async () => {
    await fixture.admin.ok.patch(`/certificate-types/${certificateType.id}`, {
      requiredForRole: false,
    });
    expect(await fixture.getBoardRows()).toMatchObject([{ licenceState: 'not_required' }]);
  });

  test('shows each exchange of tabard numbers between two stewards', async () => {
    const { admin, steward, createUser, saveShift, getBoardRows } = fixture;
    const colleague = await createUser('Ben Hughes');
    await saveShift({ userId: colleague.id, start: toEventInstant('19:00') });

    async function assignAndReadNumbers(stewardNumber, colleagueNumber) {
      await admin.ok.patch(`/users/${steward.id}`, { tabardNumber: stewardNumber });
      await admin.ok.patch(`/users/${colleague.id}`, { tabardNumber: colleagueNumber });
      return (await getBoardRows()).map((row) => row.tabardNumber);
    }

    // Whether a weak checksum collides depends on the rows' random ids, so several pairs are tried.
    for (const number of ['2', '3', '4', '5', '6']) {
      await assignAndReadNumbers('1', number);
      expect(await assignAndReadNumbers(number, '1')).toEqual([number, '1']);
    }
  });

  test('shows the reversal of a change that committed during a rebuild', async () => {
    const renameSteward = (name) =>
      fixture.admin.ok.patch(`/users/${fixture.steward.id}`, { name });
    await renameSteward('Asha Shah');
    let rebuild;
    // The lock pauses the rebuild after it has read the checksums, and before it reads the rows.
    await server.db.transaction(async (transaction) => {
      await transaction.raw('lock table entries');
      rebuild = fixture.getBoardRows();
      await waitUntil(async () => (await countBlockedQueries(server.db)) > 0);
      await renameSteward('Asha Khan');
    });
    await rebuild;

    await renameSteward('Asha Shah');
    expect(await fixture.getBoardRows()).toMatchObject([{ name: 'Asha Shah' }]);
  });

  test('shows a new certificate', async () => {
    await fixture.steward.ok.postFieldWrite('/certificates', {
      typeId: certificateType.id,
      issuedOn: '2027-01-01',
    });
    expect(await fixture.getBoardRows()).toMatchObject([{ licenceState: 'valid' }]);
  });

  test('stays valid JSON when a team has no shifts', async () => {
    const { admin, event, captain } = fixture;
    await admin.ok.post('/teams', { eventId: event.id, name: 'Alpha', captainId: captain.id });
    expect(await fixture.getBoardRows()).toHaveLength(1);
  });
});

describe('the licence state of someone who has checked in', () => {
  async function createCheckedInFixture(issuedOn) {
    const fixture = await createLicensedPostFixture(server, issuedOn);
    await fixture.recordAction('check_in', '17:55');
    const getLicenceState = async () =>
      (await fixture.getBoardRows(fixture.captain))[0].licenceState;
    return { ...fixture, getLicenceState };
  }

  test('is that of the post that they were moved to', async () => {
    const fixture = await createCheckedInFixture(EXPIRED_ISSUE_DATE);
    await fixture.moveSteward(fixture.otherPost, '18:30');
    expect(await fixture.getLicenceState()).toBe('expired');
  });

  test('follows a rejection', async () => {
    const fixture = await createCheckedInFixture(VALID_ISSUE_DATE);
    await fixture.moveSteward(fixture.otherPost, '18:30');
    await fixture.rejectCertificate('19:00');
    expect(await fixture.getLicenceState()).toBe('rejected');
  });

  test('follows a new requirement of their post', async () => {
    const fixture = await createCheckedInFixture(EXPIRED_ISSUE_DATE);
    await fixture.requireLicence(fixture.post, '19:00');
    expect(await fixture.getLicenceState()).toBe('expired');
  });

  test('follows a renewal while they are stood down', async () => {
    const fixture = await createCheckedInFixture(EXPIRED_ISSUE_DATE);
    await fixture.moveSteward(fixture.otherPost, '18:30');
    await fixture.recordAction('stood_down', '18:40', { agent: fixture.captain });
    await fixture.renewCertificate('19:00');
    expect(await fixture.getLicenceState()).toBe('valid');
  });

  test('is the one recorded at check-out once the shift has ended', async () => {
    const fixture = await createCheckedInFixture(EXPIRED_ISSUE_DATE);
    await fixture.recordAction('check_out', '21:00');
    await fixture.requireLicence(fixture.post, '21:30');
    await fixture.getBoardRows();
    server.setTime(toEventInstant('22:00'));
    expect(await fixture.getLicenceState()).toBe('not_required');
  });

  test('is the one recorded at check-in once the check-out is overdue, even if cached', async () => {
    const fixture = await createCheckedInFixture(EXPIRED_ISSUE_DATE);
    await fixture.requireLicence(fixture.post, '23:00');
    expect(await fixture.getLicenceState()).toBe('expired');
    server.setTime(toEventInstant('00:01', 1));
    expect(await fixture.getLicenceState()).toBe('not_required');
  });

  test('ignores a departure on the day after the shift', async () => {
    const fixture = await createCheckedInFixture(LAST_DAY_ISSUE_DATE);
    await fixture.moveSteward(fixture.otherPost, '18:30');
    await fixture.recordAction('check_out', '00:05', { dayOffset: 1 });
    expect(await fixture.getLicenceState()).toBe('expiring');
  });
});

describe('the licence state after a check-in at a licensed post that is not the booked one', () => {
  let fixture;

  beforeEach(async () => {
    fixture = await createLicensedPostFixture(server, EXPIRED_ISSUE_DATE);
    await fixture.recordAction('check_in', '17:55', { postId: fixture.otherPost.id });
  });

  const getLicenceState = async () => (await fixture.getBoardRows())[0].licenceState;

  test('is the worse of the two posts', async () => {
    expect(await getLicenceState()).toBe('expired');
  });

  test('follows a renewal', async () => {
    await fixture.renewCertificate('19:00');
    expect(await getLicenceState()).toBe('valid');
  });

  test('follows a changed requirement of that post, even if cached', async () => {
    await getLicenceState();
    await fixture.admin.ok.patch(`/posts/${fixture.otherPost.id}`, { requiredTypeIds: [] });
    expect(await getLicenceState()).toBe('not_required');
  });

  test('is still the worse after a check-out at the booked post', async () => {
    await fixture.recordAction('check_out', '22:00');
    expect(await getLicenceState()).toBe('expired');
  });
});

test('a certificate that expired between the shift’s start and the arrival is flagged', async () => {
  const fixture = await createLicensedPostFixture(server, LAST_DAY_ISSUE_DATE);
  const interval = { start: toEventInstant('23:30'), end: toEventInstant('04:00', 1) };
  const nightShift = await fixture.saveShift({ ...interval, postId: fixture.otherPost.id });
  await fixture.recordAttendance(nightShift, 'check_in', '00:05', { dayOffset: 1 });
  expect((await fixture.getBoardRows()).at(-1).licenceState).toBe('expired');
});
