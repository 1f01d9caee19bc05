import { buildInterval } from '../../rules/time.js';

const CHECKLIST_ITEMS = [{ id: 'exits', text: 'Exits are clear' }];

/**
 * Gives a createEventFixture a staffed event in `year`, and archives or deactivates all that it used.
 * The fixture's steward gets certificates issued that year, one of them of `renewedType`.
 */
export async function addPastSeason(fixture, year, renewedType) {
  const { admin, steward, venue, floor, zone, createUser, buildShift } = fixture;
  const date = `${year}-03-01`;
  const archivablePaths = [];

  async function createArchivable(path, fields) {
    const record = await admin.ok.post(path, fields);
    archivablePaths.push(`${path}/${record.id}`);
    return record;
  }

  const captain = await createUser(`Captain of ${year}`, 'captain');
  const type = await createArchivable('/certificate-types', { name: `Induction ${year}` });
  const template = await createArchivable('/checklist-templates', {
    name: `Gate check ${year}`,
    items: CHECKLIST_ITEMS,
  });
  await createArchivable('/venues', { name: `Festival field ${year}` });
  await createArchivable('/floors', { venueId: venue.id, label: `Marquee ${year}` });
  await createArchivable('/zones', { floorId: floor.id, name: `Fan zone ${year}`, capacity: 100 });
  const post = await createArchivable('/posts', {
    zoneId: zone.id,
    name: `Kiosk ${year}`,
    x: 0.5,
    y: 0.5,
    checklistTemplateId: template.id,
  });

  const event = await admin.ok.post('/events', { venueId: venue.id, name: `Final ${year}`, date });
  const team = await admin.ok.post('/teams', {
    eventId: event.id,
    name: 'North',
    captainId: captain.id,
  });
  const slot = { postId: post.id, teamId: team.id, ...buildInterval(date, '18:00', '22:00') };
  const shifts = [steward, captain].map(({ id }) => buildShift({ ...slot, userId: id }));
  await admin.ok.post(`/events/${event.id}/rota`, { shifts });
  for (const { id: typeId } of [renewedType, type]) {
    await steward.ok.postFieldWrite('/certificates', { typeId, issuedOn: date });
  }

  for (const path of archivablePaths) await admin.ok.patch(path, { archived: true });
  await admin.ok.patch(`/users/${captain.id}`, { active: false });
  return { event, post };
}
