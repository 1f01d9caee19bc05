import { createEventFixture, toEventInstant } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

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

  test('shows a renamed user', async () => {
    await fixture.admin.ok.patch(`/users/${fixture.steward.id}`, { name: 'Asha Shah' });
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
