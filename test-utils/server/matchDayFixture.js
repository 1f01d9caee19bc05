import { createExportFixture } from './exportFixture.js';
import { createSolidImage, toEventInstant } from './fixtures.js';

export async function uploadPlan({ admin, floor }, widthPx) {
  const bytes = await createSolidImage(widthPx, 400).png().toBuffer();
  const { id: planFileId } = await admin.ok.uploadFile(bytes, { kind: 'plan' });
  await admin.ok.patch(`/floors/${floor.id}`, { planFileId });
  return planFileId;
}

async function recordPreCheck({ admin, steward, post }, shift) {
  const item = { id: 'exits', text: 'Exit gates are unlocked' };
  const checklist = await admin.ok.post('/checklist-templates', { name: 'Gate', items: [item] });
  await admin.ok.patch(`/posts/${post.id}`, { checklistTemplateId: checklist.id });
  const results = [{ itemId: item.id, text: item.text, result: 'OK' }];
  await steward.ok.postFieldWrite('/pre-checks', { shiftId: shift.id, postId: post.id, results });
  return checklist;
}

export const reportConcern = ({ steward, event, floor }, overrides) =>
  steward.ok.postFieldWrite('/concerns', {
    eventId: event.id,
    category: 'Hazard or damage',
    description: 'Loose barrier',
    floorId: floor.id,
    x: 0.25,
    y: 0.3,
    ...overrides,
  });

/** Extends createExportFixture with a finished event whose record has the usual kinds of entry. */
export async function createMatchDayFixture(server) {
  const fixture = await createExportFixture(server);
  const { admin, captain, steward, team, zone } = fixture;
  const eventId = fixture.event.id;
  await uploadPlan(fixture, 800);
  const certificate = await fixture.addRequiredCertificate({
    number: '1017283940516273',
    issuedOn: '2024-01-10',
  });
  const shift = await fixture.saveShift();
  const absentee = await fixture.createUser('Łucja Wiśniewska-Glyndŵr');
  await fixture.saveShift({ userId: absentee.id });

  await fixture.recordAttendance(shift, 'check_in', '17:30');
  await captain.ok.postFieldWrite('/briefings', {
    eventId,
    teamIds: [team.id],
    attendeeIds: [steward.id],
  });
  const checklist = await recordPreCheck(fixture, shift);
  await admin.ok.postFieldWrite(`/events/${eventId}/sign-offs`, {
    outstanding: [],
    reason: 'Cover arranged',
  });

  server.setTime(toEventInstant('19:00'));
  await captain.ok.postFieldWrite('/headcounts', { eventId, zoneId: zone.id, count: 520 });
  const photo = await steward.ok.uploadFile(await createSolidImage(300, 200).jpeg().toBuffer());
  const concern = await reportConcern(fixture, {
    photoFileId: photo.id,
    lat: 52.4862,
    lng: -1.8904,
  });
  await admin.ok.post(`/concerns/${concern.id}/resolve`, { note: 'Barrier pinned' });
  return { ...fixture, shift, certificate, checklist, absentee };
}
