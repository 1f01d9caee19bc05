import { buildConcernInput, reportConcern } from '../concernFixtures.js';
import { createAbsence, createMark, createShift, imageBytes } from './fixture.js';
import {
  FORBIDDEN_TO_OTHERS,
  HIDDEN_FROM_OTHERS,
  OWN_ADMINS,
  OWN_LEADERS,
  OWN_USERS,
} from './statuses.js';

const uploadPhoto = async (agent) => (await agent.ok.uploadFile(imageBytes)).id;

export const FIELD_WRITE_ROWS = {
  'POST /attendance': {
    statuses: FORBIDDEN_TO_OTHERS,
    buildRequest: async (fixture) => ({
      agent: fixture.captain,
      input: {
        shiftId: fixture.shift.id,
        action: 'undo',
        userId: fixture.steward.id,
        postId: fixture.post.id,
        reason: 'Wrong person',
        scanned: false,
        voidedEntryId: (await createMark(fixture)).id,
      },
    }),
  },
  'POST /absences': {
    statuses: HIDDEN_FROM_OTHERS,
    buildRequest: ({ steward, shift }) => ({
      agent: steward,
      input: { shiftId: shift.id, reason: 'Unwell' },
    }),
  },
  'POST /absences/:id/withdraw': {
    statuses: HIDDEN_FROM_OTHERS,
    async buildRequest(fixture) {
      const absence = await createAbsence({ ...fixture, shift: await createShift(fixture) });
      return { agent: fixture.steward, params: { id: absence.id } };
    },
  },
  'POST /availability': {
    statuses: OWN_USERS,
    buildRequest: ({ steward, event: { id: eventId, date } }) => ({
      agent: steward,
      input: { eventId, date, state: 'partial', from: '17:00', to: '23:00', note: 'After work' },
    }),
  },
  'POST /certificates': {
    statuses: FORBIDDEN_TO_OTHERS,
    // A steward may name nobody else, whether or not that user exists.
    foreignIdStatuses: { 'input.userId': 403 },
    buildRequest: ({ steward, type, photo }) => ({
      agent: steward,
      input: {
        userId: steward.id,
        typeId: type.id,
        number: 'A1',
        issuedOn: '2027-01-10',
        expiresOn: '2029-01-10',
        imageFileId: photo.id,
      },
    }),
  },
  'POST /concerns': {
    // The photo belongs to the fixture's steward.
    statuses: FORBIDDEN_TO_OTHERS,
    buildRequest: async (fixture) => ({
      agent: fixture.steward,
      input: buildConcernInput(fixture, {
        urgent: true,
        photoFileId: await uploadPhoto(fixture.steward),
        planFileId: fixture.plan.id,
        source: 'app',
        callerName: 'Gate 4',
      }),
    }),
  },
  'POST /concerns/:id/withdraw': {
    statuses: FORBIDDEN_TO_OTHERS,
    buildRequest: async (fixture) => ({
      agent: fixture.steward,
      params: { id: (await reportConcern(fixture)).id },
      input: { note: 'Moved them myself' },
    }),
  },
  'POST /pre-checks': {
    statuses: FORBIDDEN_TO_OTHERS,
    async buildRequest({ steward, shift, post }) {
      const photoFileId = await uploadPhoto(steward);
      const results = [
        { itemId: 'exits', text: 'Exits are clear', result: 'Issue', note: 'Bins', photoFileId },
      ];
      return { agent: steward, input: { shiftId: shift.id, postId: post.id, results } };
    },
  },
  'POST /headcounts': {
    statuses: OWN_LEADERS,
    buildRequest: ({ captain, event, zone }) => ({
      agent: captain,
      input: { eventId: event.id, zoneId: zone.id, count: 520 },
    }),
  },
  'POST /briefings': {
    statuses: FORBIDDEN_TO_OTHERS,
    buildRequest: ({ captain, steward, event, team, briefingFileId: fileId }) => ({
      agent: captain,
      input: { eventId: event.id, teamIds: [team.id], attendeeIds: [steward.id], fileId },
    }),
  },
  'POST /events/:id/sign-offs': {
    statuses: OWN_ADMINS,
    buildRequest: ({ event }) => ({
      params: { id: event.id },
      input: { outstanding: [{ type: 'short_post', text: 'Gate 4' }], reason: 'Cover is coming' },
    }),
  },
};
