import { createExportFixture } from '../../test-utils/server/exportFixture.js';
import { toEventInstant } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

const filterRows = (rows, action) => rows.filter((row) => row['What happened'] === action);

test('a check-in row says who was on which post, how, and with which licence', async () => {
  const { saveShift, addRequiredCertificate, recordAttendance, getEvidenceRows } =
    await createExportFixture(server);
  await addRequiredCertificate({ number: '1017283940516273', issuedOn: '2024-01-10' });
  await recordAttendance(await saveShift(), 'check_in', '17:55', { lat: 52.4862, lng: -1.8904 });

  expect(filterRows(await getEvidenceRows(), 'Checked in')).toMatchObject([
    {
      'Time (UK)': '2027-07-10 17:55:00+01:00',
      Person: 'Asha Patel',
      Post: 'Gate 4',
      How: 'Own badge',
      'Licence state': 'Licence lapsed',
      'Licence type': 'Door licence',
      'Licence number': 'No. 1017283940516273',
      'Licence expiry': '2027-01-10',
      'GPS longitude': '-1.8904',
    },
  ]);
});

test('Slow phone: the corrected, device and received times are side by side', async () => {
  const { saveShift, recordAttendance, getEvidenceRows } = await createExportFixture(server);
  const deviceTimes = { deviceAt: toEventInstant('17:33'), sentAt: toEventInstant('18:13') };
  await recordAttendance(await saveShift(), 'check_in', '19:00', deviceTimes);

  expect(filterRows(await getEvidenceRows(), 'Checked in')).toMatchObject([
    {
      'Time (UK)': '2027-07-10 18:20:00+01:00',
      'Device time': '2027-07-10 17:33:00+01:00',
      'Received time': '2027-07-10 19:00:00+01:00',
      Notes: '20 min after shift start; Phone clock wrong; Sent 40 min later',
    },
  ]);
});

test('rows are in time order, and numbered in the order received', async () => {
  const { captain, saveShift, recordAttendance, getEvidenceRows } =
    await createExportFixture(server);
  const shift = await saveShift();
  await recordAttendance(shift, 'arrived', '18:05', { agent: captain });
  await recordAttendance(shift, 'check_in', '19:00', { deviceAt: toEventInstant('17:55') });

  expect(
    (await getEvidenceRows()).map((row) => [row['What happened'], row['Entry number']]),
  ).toEqual([
    ['Shift booked', '1'],
    ['Checked in', '3'],
    ['Marked arrived', '2'],
    ['End of export', ''],
  ]);
});

test('Relief: both people appear, each with their own arrival', async () => {
  const { createUser, saveShift, recordAttendance, getEvidenceRows } =
    await createExportFixture(server);
  const relief = await createUser('Ben Hughes');
  const shift = await saveShift();
  await recordAttendance(shift, 'check_in', '17:55');
  server.setTime(toEventInstant('20:00'));
  const reliefShift = await saveShift({ ...shift, userId: relief.id });
  await recordAttendance(reliefShift, 'check_in', '20:00', { agent: relief });

  expect(filterRows(await getEvidenceRows(), 'Checked in')).toMatchObject([
    { Person: 'Asha Patel', Post: 'Gate 4', 'Time (UK)': '2027-07-10 17:55:00+01:00' },
    { Person: 'Ben Hughes', Post: 'Gate 4', 'Time (UK)': '2027-07-10 20:00:00+01:00', Notes: '' },
  ]);
});

test('a refused check-in appears with its reason', async () => {
  const { steward, saveShift, getEvidenceRows } = await createExportFixture(server);
  await steward.postFieldWrite('/attendance', {
    shiftId: (await saveShift()).id,
    action: 'check_in',
  });
  expect(filterRows(await getEvidenceRows(), 'Check-in refused')).toMatchObject([
    { Details: 'Check-in opens at 16:00, 2 hours before your shift.' },
  ]);
});

describe('"Never arrived"', () => {
  async function createBookedShift() {
    const fixture = await createExportFixture(server);
    async function listNoShows(time = '23:00') {
      server.setTime(toEventInstant(time));
      return filterRows(await fixture.getEvidenceRows(), 'Never arrived');
    }
    return { ...fixture, shift: await fixture.saveShift(), listNoShows };
  }

  test('is listed at the end of a shift with no arrival', async () => {
    const { listNoShows } = await createBookedShift();
    expect(await listNoShows()).toMatchObject([
      { Person: 'Asha Patel', Post: 'Gate 4', 'Time (UK)': '2027-07-10 22:00:00+01:00' },
    ]);
  });

  test('is not listed while the shift is running', async () => {
    const { listNoShows } = await createBookedShift();
    expect(await listNoShows('21:59')).toEqual([]);
  });

  test('is not listed for a shift cancelled beforehand', async () => {
    const { shift, saveShift, listNoShows } = await createBookedShift();
    await saveShift({ ...shift, cancelled: true });
    expect(await listNoShows()).toEqual([]);
  });

  test('names only the last holder of a reassigned shift', async () => {
    const { shift, createUser, saveShift, listNoShows } = await createBookedShift();
    await saveShift({ ...shift, userId: (await createUser('Ben Hughes')).id });
    expect(await listNoShows()).toMatchObject([{ Person: 'Ben Hughes' }]);
  });

  test('is unchanged by moving the shift afterwards', async () => {
    const { shift, otherPost, saveShift, listNoShows } = await createBookedShift();
    server.setTime(toEventInstant('22:30'));
    await saveShift({ ...shift, postId: otherPost.id });
    expect(await listNoShows()).toMatchObject([{ Post: 'Gate 4' }]);
  });

  test('is listed if the only mark was undone', async () => {
    const { shift, captain, recordAttendance, listNoShows } = await createBookedShift();
    const mark = await recordAttendance(shift, 'arrived', '18:00', { agent: captain });
    await recordAttendance(shift, 'undo', '18:01', { agent: captain, voidedEntryId: mark.id });
    expect(await listNoShows()).toHaveLength(1);
  });

  test('is not listed once a check-in syncs late', async () => {
    const { shift, recordAttendance, listNoShows } = await createBookedShift();
    await recordAttendance(shift, 'check_in', '22:30', { deviceAt: toEventInstant('17:55') });
    expect(await listNoShows()).toEqual([]);
  });
});

describe('for Excel', () => {
  test('the file starts with a UTF-8 byte order mark', async () => {
    const { downloadEvidence } = await createExportFixture(server);
    expect((await downloadEvidence()).toString('hex', 0, 3)).toBe('efbbbf');
  });

  test.each([
    ['Siân Glyndŵr i Łukasz', 'Siân Glyndŵr i Łukasz'],
    ['=SUM(A1:A9)', `"'=SUM(A1:A9)"`],
    ['+44 7700 900123', `"'+44 7700 900123"`],
    ['-2+3', `"'-2+3"`],
    ['@control', `"'@control"`],
    ['007', `"'007"`],
    ['3/4', `"'3/4"`],
    ['1017283940516273', `"'1017283940516273"`],
    ['Said "no", then left', '"Said ""no"", then left"'],
    ['Unwell\n=1+1', '"Unwell\n=1+1"'],
  ])('the text %j is written as %j', async (reason, expectedCell) => {
    const { captain, saveShift, recordAttendance, downloadEvidence } =
      await createExportFixture(server);
    await recordAttendance(await saveShift(), 'stood_down', '18:00', { agent: captain, reason });
    expect((await downloadEvidence()).toString()).toContain(`,${expectedCell},`);
  });
});

test('the file name is plain ASCII whatever the event is called', async () => {
  const { admin, event } = await createExportFixture(server);
  await admin.ok.patch(`/events/${event.id}`, { name: 'Gŵyl "Haf" ../2027' });
  const { headers } = await admin.get(`/events/${event.id}/evidence.csv`);
  expect(headers['content-disposition']).toContain('2027-07-10-gwyl-haf-2027-evidence.csv');
});

test('the summary lists the latest seal and export', async () => {
  const { admin, event, saveShift, downloadEvidence } = await createExportFixture(server);
  await saveShift();
  await downloadEvidence();
  expect(await admin.ok.get(`/events/${event.id}/evidence`)).toMatchObject({
    entryCount: 1,
    latestSeal: { entryCount: 1 },
    recentExports: [{ kind: 'evidence', issuedToName: 'Sam Okafor' }],
  });
});
