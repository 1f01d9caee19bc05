import { addDaysToDate, buildInterval } from '../../../rules/time.js';
import { reportConcern } from '../concernFixtures.js';
import { createEventFixture, createSolidImage, EVENT_DATE } from '../fixtures.js';
import { attachBriefingPdf } from '../pdfs.js';

export const PUBLIC_KEY = 'ab'.repeat(32);
export const imageBytes = await createSolidImage(40, 30).jpeg().toBuffer();

/** A shift of the fixture's steward, on a day on which they have no other. */
export function createShift(fixture) {
  fixture.shiftCount += 1;
  const date = addDaysToDate(EVENT_DATE, fixture.shiftCount);
  return fixture.saveShift(buildInterval(date, '18:00', '22:00'));
}

export const createEvent = ({ admin, venue }) =>
  admin.ok.post('/events', { venueId: venue.id, name: 'Town v City', date: EVENT_DATE });

export const createMark = ({ captain, shift }) =>
  captain.ok.postFieldWrite('/attendance', { shiftId: shift.id, action: 'arrived' });

export const createAbsence = ({ steward, shift }) =>
  steward.ok.postFieldWrite('/absences', { shiftId: shift.id, reason: 'Unwell' });

export const createCertificate = ({ steward, type, photo }) =>
  steward.ok.postFieldWrite('/certificates', {
    typeId: type.id,
    issuedOn: '2027-01-10',
    imageFileId: photo.id,
  });

async function createSetUpRecords(fixture) {
  const { admin, steward, floor } = fixture;
  const items = [{ id: 'exits', text: 'Exits are clear' }];
  const plan = await admin.ok.uploadFile(imageBytes, { kind: 'plan' });
  await admin.ok.patch(`/floors/${floor.id}`, { planFileId: plan.id });
  return {
    type: await admin.ok.post('/certificate-types', { name: 'Door licence', allowOverride: true }),
    template: await admin.ok.post('/checklist-templates', { name: 'Exit gate', items }),
    plan,
    photo: await steward.ok.uploadFile(imageBytes),
    briefingFileId: await attachBriefingPdf(fixture),
    shift: await fixture.saveShift(),
  };
}

/** A second team at the same event, with `otherCaptain` and `otherSteward`. */
async function createOtherTeam({ admin, event, otherPost, createUser, saveShift }) {
  const otherCaptain = await createUser('Huw Price', 'captain');
  const otherSteward = await createUser('Ben Hughes');
  const input = { eventId: event.id, name: 'South', captainId: otherCaptain.id };
  const { id: teamId } = await admin.ok.post('/teams', input);
  await saveShift({ teamId, postId: otherPost.id, userId: otherSteward.id });
  return { otherCaptain, otherSteward };
}

/** Gives the fixture's steward one record of each kind, so that any list could disclose them. */
async function createStewardRecords(fixture) {
  const { captain, steward, event, team, post, shift } = fixture;
  const eventId = event.id;
  await createMark(fixture);
  await createAbsence(fixture);
  await createCertificate(fixture);
  await reportConcern(fixture);
  await steward.ok.post('/me/badge-keys', { publicKey: PUBLIC_KEY });
  await steward.ok.postFieldWrite('/availability', { eventId, state: 'available' });
  const briefing = { eventId, teamIds: [team.id], attendeeIds: [steward.id] };
  await captain.ok.postFieldWrite('/briefings', briefing);
  const results = [{ itemId: 'exits', text: 'Exits are clear', result: 'OK' }];
  const input = { shiftId: shift.id, postId: post.id, results };
  return { preCheck: await steward.ok.postFieldWrite('/pre-checks', input) };
}

/** Extends createEventFixture with every record that the route table's requests refer to. */
export async function createRouteFixture(server) {
  const fixture = { ...(await createEventFixture(server)), server, shiftCount: 0 };
  for (const createRecords of [createSetUpRecords, createOtherTeam, createStewardRecords]) {
    Object.assign(fixture, await createRecords(fixture));
  }
  return fixture;
}
