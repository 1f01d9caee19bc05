import { countBlockedQueries } from '../../test-utils/server/countBlockedQueries.js';
import { createEventFixture, toEventInstant } from '../../test-utils/server/fixtures.js';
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
