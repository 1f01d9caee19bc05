import { randomUUID } from 'node:crypto';
import { DEFAULT_PLAN_SIZE } from '../../rules/plans';
import { launchSignedIn, openTab, pressButton, server } from './appDriver';
import { buildTeamRow } from './captainDriver';
import { buildUser, EVENT_DATE } from './fixtures';

/** Stores an event at which Asha Patel and Ben Hughes are booked on Gate 4, the only post. */
export function storeStaffedEvent() {
  const rows = [buildTeamRow('Asha Patel'), buildTeamRow('Ben Hughes')];
  const post = { id: rows[0].postId, name: 'Gate 4', x: 0.25, y: 0.25 };
  const zone = { id: randomUUID(), name: 'North Stand', capacity: 500, posts: [post] };
  const floor = {
    id: randomUUID(),
    label: 'Ground level',
    planFileId: randomUUID(),
    ...DEFAULT_PLAN_SIZE,
    zones: [zone],
  };
  const venue = { id: randomUUID(), name: 'Aldermoor Park', floors: [floor] };
  const event = {
    id: randomUUID(),
    name: 'Town v Rovers',
    date: EVENT_DATE,
    venueId: venue.id,
    start: rows[0].start,
    end: rows[0].end,
    shiftCount: rows.length,
    filledCount: rows.length,
    teamNames: ['North'],
  };
  const slotGroups = rows.map(({ shiftId, postId, start, end }) => ({
    shiftId,
    postId,
    start,
    end,
    neededCount: 1,
    presentCount: 0,
  }));

  Object.assign(server.state, {
    venues: [venue],
    events: [event],
    ledEvents: [event],
    boardRows: rows,
    slotGroups,
  });
  server.state.readiness.posts = [{ postId: post.id, postName: post.name }];
  server.state.filesById[floor.planFileId] = new ArrayBuffer(8);
  return { event, zone, post, rows };
}

export async function launchControlScreen(title) {
  await launchSignedIn(buildUser({ name: 'Sam Okafor', role: 'admin' }));
  await openTab('Control');
  await pressButton(title);
}
