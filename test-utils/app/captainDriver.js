import { randomUUID } from 'node:crypto';
import { buildInterval } from '../../rules/time';
import { launchSignedIn, openTab, pressButton, server } from './appDriver';
import { buildUser, EVENT_DATE } from './fixtures';

const TEAM_ID = randomUUID();
const POST_ID = randomUUID();

/** An item of GET /events/:id/board. */
export const buildTeamRow = (name, overrides) => ({
  shiftId: randomUUID(),
  userId: randomUUID(),
  name,
  photoUrl: null,
  ...buildInterval(EVENT_DATE, '18:00', '22:00'),
  removed: false,
  postId: POST_ID,
  postName: 'Gate 4',
  zoneName: 'North Stand',
  teamId: TEAM_ID,
  teamName: 'North',
  status: 'expected',
  checkInAt: null,
  licenceState: 'valid',
  entries: [],
  ...overrides,
});

/** Signs in a captain who leads `rows` and holds no shift. The event has a PDF and one zone. */
export async function launchAsCaptain(rows) {
  const zone = { id: randomUUID(), name: 'North Stand', capacity: 500, posts: [] };
  const floor = { id: randomUUID(), label: 'Ground level', zones: [zone] };
  const venue = { id: randomUUID(), name: 'Aldermoor Park', floors: [floor] };
  const event = {
    id: randomUUID(),
    name: 'Town v Rovers',
    date: EVENT_DATE,
    venueId: venue.id,
    briefingFileId: randomUUID(),
    teamNames: ['North'],
  };
  Object.assign(server.state, { venues: [venue], ledEvents: [event], boardRows: rows });
  server.state.filesById[event.briefingFileId] = new ArrayBuffer(8);
  await launchSignedIn(buildUser({ name: 'Carys Morgan', role: 'captain' }));
  return { event, zone };
}

export async function openCaptainTool(title) {
  await openTab('Captain');
  await pressButton(title);
}

export const markArrived = (name) => pressButton(new RegExp(`Mark ${name} arrived`));
