import { verifySeals } from '../../server/features/record/seals.js';
import { createCertificateFixture } from '../../test-utils/server/certificateFixture.js';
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

describe('an entry that is received after its post or licence changed', () => {
  const TAP_TIME = toEventInstant('17:55');
  const EDIT_TIME = toEventInstant('10:00', 1);
  const SYNC_TIME = toEventInstant('09:00', 2);

  const getEntry = ({ id }) => server.db('entries').where({ id }).first();
  const getLicenceNotes = (event) =>
    server.db('entries').where({ eventId: event.id, kind: 'licence_note' });

  /** `syncAction` sends an action that was queued at TAP_TIME, and returns the stored entry. */
  async function createBookedFixture(typeOverrides) {
    const fixture = await createCertificateFixture(server, typeOverrides);
    const shift = await fixture.saveShift();

    async function syncAction(action, overrides) {
      server.setTime(SYNC_TIME);
      const body = { shiftId: shift.id, action, deviceAt: TAP_TIME, ...overrides };
      return getEntry(await fixture.steward.ok.postFieldWrite('/attendance', body));
    }

    return { ...fixture, shift, syncAction };
  }

  test.each([
    ['post', { name: 'Car park B', x: 0.9 }, { postName: 'Gate 4', x: 0.25 }],
    ['zone', { name: 'South Stand' }, { zoneName: 'North Stand' }],
    ['floor', { label: 'Level 0' }, { floorLabel: 'Ground level' }],
  ])('ignores a later edit of the %s', async (recordName, changes, expectedLocation) => {
    const fixture = await createBookedFixture();
    server.setTime(EDIT_TIME);
    await fixture.admin.ok.patch(`/${recordName}s/${fixture[recordName].id}`, changes);
    const { detail } = await fixture.syncAction('check_in');
    expect(detail.location).toMatchObject(expectedLocation);
  });

  test('has the post name at occurredAt, out of several', async () => {
    const { admin, post, syncAction } = await createBookedFixture();
    for (const time of ['13:00', '17:00', '19:00', '20:00']) {
      server.setTime(toEventInstant(time));
      await admin.ok.patch(`/posts/${post.id}`, { name: `Renamed at ${time}` });
    }
    const { detail } = await syncAction('check_in');
    expect(detail.location.postName).toBe('Renamed at 17:00');
  });

  test('does not replace a newer post name in the look-back', async () => {
    const { admin, event, post, saveShift, syncAction } = await createBookedFixture();
    server.setTime(EDIT_TIME);
    await admin.ok.patch(`/posts/${post.id}`, { name: 'Car park B' });
    await saveShift({ userId: null });
    await syncAction('check_in');
    const { items } = await admin.ok.get(`/events/${event.id}/board?at=${SYNC_TIME}`);
    expect(items[0].postName).toBe('Car park B');
  });

  test('has a post requirement that was added after booking and dropped after the tap', async () => {
    const { admin, post, type, addCertificate, syncAction } = await createBookedFixture({
      requiredForRole: false,
    });
    await addCertificate({ issuedOn: '2022-01-10' });
    server.setTime(toEventInstant('15:00'));
    await admin.ok.patch(`/posts/${post.id}`, { requiredTypeIds: [type.id] });
    server.setTime(EDIT_TIME);
    await admin.ok.patch(`/posts/${post.id}`, { requiredTypeIds: [] });
    expect((await syncAction('check_in')).licenceState).toBe('expired');
  });

  test('ignores a required type that was created later', async () => {
    const { admin, addCertificate, syncAction } = await createBookedFixture();
    await addCertificate();
    server.setTime(EDIT_TIME);
    await admin.ok.post('/certificate-types', { name: 'ACT', requiredForRole: true });
    expect((await syncAction('check_in')).licenceState).toBe('valid');
  });

  test.each([{ name: 'Renamed' }, { requiredForRole: false }, { archived: true }])(
    'ignores the later type edit %j',
    async (changes) => {
      const { admin, type, syncAction } = await createBookedFixture();
      server.setTime(EDIT_TIME);
      await admin.ok.patch(`/certificate-types/${type.id}`, changes);
      const { detail } = await syncAction('check_in');
      expect(detail.licence.items).toMatchObject([{ typeName: 'Door licence', state: 'missing' }]);
    },
  );

  test('ignores a later check of the certificate', async () => {
    const { addCertificate, postReview, syncAction } = await createBookedFixture();
    const certificate = await addCertificate();
    server.setTime(EDIT_TIME);
    await postReview(certificate, 'checked');
    const { detail } = await syncAction('check_in');
    expect(detail.licence.items).toMatchObject([{ state: 'valid', checked: false }]);
  });

  test('ignores a certificate that was added later', async () => {
    const { addCertificate, syncAction } = await createBookedFixture();
    server.setTime(EDIT_TIME);
    await addCertificate();
    expect((await syncAction('check_in')).licenceState).toBe('missing');
  });

  test('counts a certificate that was queued offline before the tap', async () => {
    const { addCertificate, syncAction } = await createBookedFixture();
    server.setTime(SYNC_TIME);
    await addCertificate({ deviceAt: toEventInstant('17:30') });
    expect((await syncAction('check_in')).licenceState).toBe('valid');
  });

  test('a correction has the post and licence at the time that control entered', async () => {
    const { admin, steward, post, shift, addCertificate } = await createBookedFixture();
    server.setTime(EDIT_TIME);
    await admin.ok.patch(`/posts/${post.id}`, { name: 'Car park B' });
    await addCertificate();
    const correction = await admin.ok.post('/corrections', {
      shiftId: shift.id,
      userId: steward.id,
      action: 'arrived',
      occurredAt: TAP_TIME,
      reason: 'Paper sheet',
    });
    expect(correction).toMatchObject({ postName: 'Gate 4', licenceState: 'missing' });
  });

  describe('with a certificate that was rejected after the tap', () => {
    async function createRejectedFixture() {
      const fixture = await createBookedFixture();
      const certificate = await fixture.addCertificate();
      server.setTime(EDIT_TIME);
      await fixture.postReview(certificate, 'rejected', 'Forged');
      return { ...fixture, certificate };
    }

    test('has the state before the rejection', async () => {
      const { syncAction } = await createRejectedFixture();
      expect((await syncAction('check_in')).licenceState).toBe('valid');
    });

    test('adds a licence_note with the author and time of the rejection', async () => {
      const { admin, event, certificate, syncAction } = await createRejectedFixture();
      await syncAction('check_in', { lat: 52.1, lng: -1.6 });
      expect(await getLicenceNotes(event)).toMatchObject([
        {
          subjectId: certificate.id,
          actorId: admin.id,
          actorName: 'Sam Okafor',
          occurredAt: EDIT_TIME,
          deviceAt: null,
          lat: null,
          detail: { user: { name: 'Asha Patel' }, typeName: 'Door licence', note: 'Forged' },
        },
      ]);
    });

    test('a second entry adds no second licence_note', async () => {
      const { event, syncAction } = await createRejectedFixture();
      await syncAction('check_in');
      await syncAction('check_out', { deviceAt: toEventInstant('22:00') });
      expect(await getLicenceNotes(event)).toHaveLength(1);
    });

    test('adds no licence_note if the entry relies on another certificate', async () => {
      const { event, addCertificate, syncAction } = await createRejectedFixture();
      await addCertificate({ issuedOn: '2027-01-10', deviceAt: toEventInstant('13:00') });
      await syncAction('check_in');
      expect(await getLicenceNotes(event)).toEqual([]);
    });

    test('a correction adds the licence_note too', async () => {
      const { admin, steward, event, shift } = await createRejectedFixture();
      const arrival = { action: 'arrived', occurredAt: TAP_TIME, reason: 'Paper sheet' };
      await admin.ok.post('/corrections', { shiftId: shift.id, userId: steward.id, ...arrival });
      expect(await getLicenceNotes(event)).toHaveLength(1);
    });
  });

  describe('migration 160', () => {
    async function reapplyMigration() {
      await server.db.migrate.down({ name: '160_setup_versions.js' });
      await server.db.migrate.latest();
    }

    test('keeps an earlier seal valid', async () => {
      const { admin, event, syncAction } = await createBookedFixture();
      await syncAction('check_in');
      await admin.ok.get(`/events/${event.id}/evidence.csv`);
      await reapplyMigration();
      expect((await verifySeals(server.db, event.id)).seals).toMatchObject([{ isMatch: true }]);
    });

    test('an edit before it has no history, so the current row applies', async () => {
      const { admin, post, syncAction } = await createBookedFixture();
      server.setTime(EDIT_TIME);
      await admin.ok.patch(`/posts/${post.id}`, { name: 'Car park B' });
      await reapplyMigration();
      const { detail } = await syncAction('check_in');
      expect(detail.location.postName).toBe('Car park B');
    });
  });
});
