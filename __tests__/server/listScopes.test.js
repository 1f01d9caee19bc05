import { findBestCertificate } from '../../rules/licences.js';
import { addDaysToDate } from '../../rules/time.js';
import {
  createEventFixture,
  EVENT_DATE,
  toEventInstant,
} from '../../test-utils/server/fixtures.js';
import { addPastSeason } from '../../test-utils/server/pastSeasons.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

const listNames = ({ items }) => items.map((item) => item.name ?? item.label);

describe('with five years of history', () => {
  // A record counts as current for 14 days after it is written.
  const DAY_OFFSET = 20;
  const setReadTime = () => server.setTime(toEventInstant('12:00', DAY_OFFSET));
  let fixture, firstSeason, lengthsAfterFirstSeason;

  /** The JSON length, by path, of each response that a device stores and that has no fixed limit. */
  async function measureStoredResponses() {
    const { admin, captain, steward, event } = fixture;
    const eventPaths = [
      '',
      '/board',
      '/coverage',
      '/readiness?scope=current',
      '/pre-checks',
      '/availability',
      '/rota',
      '/rota/people?scope=current',
    ];
    const pathsByAgent = [
      [
        steward,
        [
          '/me/shifts',
          '/me/availability',
          '/me/absences',
          '/me/certificates?scope=current',
          '/certificate-types?scope=current',
          '/checklist-templates?scope=current',
          '/venues?scope=current',
        ],
      ],
      [captain, ['/me/led-events', `/events/${event.id}/badge-keys`]],
      [
        admin,
        ['/users?scope=current', '/events?scope=current&staffing=true', '/licences', '/absences'],
      ],
      [admin, eventPaths.map((path) => `/events/${event.id}${path}`)],
      [admin, eventPaths.map((path) => `/events/${firstSeason.event.id}${path}`)],
    ];
    const omitCounts = (key, value) => (key === 'pastCount' ? undefined : value);
    const lengthsByPath = {};
    for (const [agent, paths] of pathsByAgent) {
      for (const path of paths) {
        lengthsByPath[path] = JSON.stringify(await agent.ok.get(path), omitCounts).length;
      }
    }
    return lengthsByPath;
  }

  beforeAll(async () => {
    fixture = await createEventFixture(server, { date: addDaysToDate(EVENT_DATE, DAY_OFFSET) });
    const type = await fixture.admin.ok.post('/certificate-types', {
      name: 'Door licence',
      validityMonths: 12,
      requiredForRole: true,
    });
    firstSeason = await addPastSeason(fixture, 2021, type);
    setReadTime();
    lengthsAfterFirstSeason = await measureStoredResponses();
    server.setTime(toEventInstant('12:00'));
    for (const year of [2022, 2023, 2024, 2025]) await addPastSeason(fixture, year, type);
  });
  beforeEach(setReadTime);

  test('the responses that a device stores are as long as after one year', async () => {
    expect(await measureStoredResponses()).toEqual(lengthsAfterFirstSeason);
  });

  test.each([
    ['/users', 'admin', 5],
    ['/venues', 'admin', 5],
    ['/checklist-templates', 'admin', 5],
    ['/certificate-types', 'admin', 5],
    ['/me/certificates', 'steward', 9],
  ])('GET %s without a scope lists the records of both scopes', async (path, role, pastCount) => {
    const [whole, current, past] = await Promise.all(
      ['', '?scope=current', '?scope=past'].map((query) => fixture[role].ok.get(path + query)),
    );
    const listIds = (items) => items.map(({ id }) => id).sort();
    expect(listIds([...current.items, ...past.items])).toEqual(listIds(whole.items));
    expect([current.pastCount, past.items.length]).toEqual([pastCount, pastCount]);
  });

  test('the latest expired certificate stays current', async () => {
    const { items } = await fixture.steward.ok.get('/me/certificates?scope=current');
    expect(items).toMatchObject([{ typeName: 'Door licence', expiresOn: '2026-03-01' }]);
  });

  test.each([
    ['/events?scope=past&offset=3', ['Final 2022', 'Final 2021']],
    ['/events?scope=past&search=mar 2023', ['Final 2023']],
    ['/events?scope=past&archived=true', []],
    ['/users?scope=past&role=captain&offset=4', ['Captain of 2025']],
    ['/users?scope=past&role=steward', []],
  ])('GET %s lists %j', async (path, names) => {
    expect(listNames(await fixture.admin.ok.get(path))).toEqual(names);
  });

  test('an id selects one past event', async () => {
    const body = await fixture.captain.ok.get(`/events?scope=past&id=${firstSeason.event.id}`);
    expect(listNames(body)).toEqual(['Final 2021']);
  });

  test('a venue’s archived floors, zones and posts can be searched', async () => {
    const { items } = await fixture.admin.ok.get(
      `/venues/${fixture.venue.id}/archived?search=2022`,
    );
    expect(items).toMatchObject([
      { type: 'floor', label: 'Marquee 2022' },
      { type: 'zone', name: 'Fan zone 2022' },
      { type: 'post', name: 'Kiosk 2022' },
    ]);
  });

  test('an old event names its archived posts and deactivated captain', async () => {
    expect(await fixture.admin.ok.get(`/events/${firstSeason.event.id}`)).toMatchObject({
      archivedPosts: [{ id: firstSeason.post.id, name: 'Kiosk 2021', zoneName: 'North Stand' }],
      teams: [{ captainName: 'Captain of 2021' }],
    });
  });
});

test('an archived checklist stays current while a post uses it', async () => {
  const { admin, post } = await createEventFixture(server);
  const [template] = (await admin.ok.get('/checklist-templates')).items;
  await admin.ok.patch(`/posts/${post.id}`, { checklistTemplateId: template.id });
  await admin.ok.patch(`/checklist-templates/${template.id}`, { archived: true });
  expect(listNames(await admin.ok.get('/checklist-templates?scope=current'))).toEqual([
    template.name,
  ]);
});

test('an archived venue stays current as long as its last event', async () => {
  const { admin, venue } = await createEventFixture(server);
  await admin.ok.patch(`/venues/${venue.id}`, { archived: true });
  server.setTime(toEventInstant('12:00', 14));
  expect(listNames(await admin.ok.get('/venues?scope=current'))).toEqual([venue.name]);
  server.setTime(toEventInstant('12:00', 15));
  expect(listNames(await admin.ok.get('/venues?scope=current'))).toEqual([]);
});

test('the rota’s people keep an expired certificate whose renewal was rejected', async () => {
  const { admin, steward, event } = await createEventFixture(server);
  const type = await admin.ok.post('/certificate-types', { name: 'Door', validityMonths: 12 });
  const addCertificate = (issuedOn) =>
    steward.ok.postFieldWrite('/certificates', { typeId: type.id, issuedOn });
  await addCertificate('2025-01-01');
  const renewal = await addCertificate('2027-01-01');
  await admin.ok.post(`/certificates/${renewal.id}/review`, {
    review: 'rejected',
    note: 'Blurred',
  });

  const { items } = await admin.ok.get(`/events/${event.id}/rota/people?scope=current`);
  const { certificates } = items.find(({ id }) => id === steward.id);
  expect(findBestCertificate(type, certificates, EVENT_DATE).state).toBe('expired');
});
