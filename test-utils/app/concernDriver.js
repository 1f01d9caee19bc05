import { randomUUID } from 'node:crypto';
import { DEFAULT_PLAN_SIZE } from '../../rules/plans';
import { fillField, launchSignedIn, openTab, pressButton, pressByRole, server } from './appDriver';
import { buildOwnShift, buildUser, EVENT_DATE } from './fixtures';

export const CHECKLIST_ITEMS = [
  { id: 'route', text: 'Exit route is clear' },
  { id: 'gate', text: 'Gate opens freely' },
];

/** Adds an event to `server`, at a venue with two floors, two posts and a checklist. */
export function addEvent() {
  const buildFloor = (label, post) => ({
    id: randomUUID(),
    label,
    ...DEFAULT_PLAN_SIZE,
    zones: [{ id: randomUUID(), name: 'North Stand', posts: [post] }],
  });
  const post = { id: randomUUID(), name: 'Gate 4', x: 0.25, y: 0.25 };
  const floors = [
    buildFloor('Ground level', post),
    buildFloor('Upper tier', { id: randomUUID(), name: 'Stairway A', x: 0.75, y: 0.5 }),
  ];
  const venue = { id: randomUUID(), name: 'Aldermoor Park', floors };
  const event = { id: randomUUID(), venueId: venue.id, name: 'Town v Rovers', date: EVENT_DATE };
  const template = { id: randomUUID(), name: 'Exit gate', items: CHECKLIST_ITEMS };
  server.state.venues.push(venue);
  server.state.events.push(event);
  server.state.checklistTemplates.push(template);
  return { event, floors, post, template };
}

/** Signs in a steward who is booked on Gate 4 at a new event. */
export async function launchAtEvent() {
  const { event, floors, post, template } = addEvent();
  const user = buildUser();
  const shift = buildOwnShift(user, {
    eventId: event.id,
    venueId: event.venueId,
    floorId: floors[0].id,
    postId: post.id,
    x: post.x,
    y: post.y,
    checklistTemplateId: template.id,
  });
  server.state.shifts.push(shift);
  await launchSignedIn(user);
  return { user, shift, event, floors, template };
}

export async function fillReport(description = 'Bins across the exit') {
  await openTab('Report');
  await pressByRole('radio', 'Blocked exit');
  await fillField('Description', description);
}

export async function sendReport(description) {
  await fillReport(description);
  await pressButton('Send report');
}

export async function takePhoto(buttonName = 'Take a photo') {
  await pressButton(buttonName);
  await pressButton('Shutter');
}
