import { reportConcern } from '../concernFixtures.js';
import { EVENT_DATE, toEventInstant } from '../fixtures.js';
import { createEvent, createMark, createShift } from './fixture.js';
import { ANY_ADMIN, OWN_ADMINS } from './statuses.js';

/** The POST and PATCH rows of `path`. `patchInput` holds the fields that only PATCH accepts. */
const createResourceRows = (path, postStatuses, buildInput, patchInput) => ({
  [`POST ${path}`]: {
    statuses: postStatuses,
    buildRequest: (fixture) => ({ input: buildInput(fixture) }),
  },
  [`PATCH ${path}/:id`]: {
    statuses: OWN_ADMINS,
    async buildRequest(fixture) {
      const { id } = await fixture.admin.ok.post(path, buildInput(fixture));
      return { params: { id }, input: { ...buildInput(fixture), archived: false, ...patchInput } };
    },
  },
});

const CONCERN_TRANSITION_ROW = {
  statuses: OWN_ADMINS,
  buildRequest: async (fixture) => ({
    params: { id: (await reportConcern(fixture)).id },
    input: { note: 'Team on the way' },
  }),
};

const ROTA_ROW = {
  statuses: OWN_ADMINS,
  async buildRequest(fixture) {
    const { id, version, teamId, userId, start, end, cancelled } = await createShift(fixture);
    const postId = fixture.otherPost.id;
    return {
      params: { id: fixture.event.id },
      input: { shifts: [{ id, version, postId, teamId, userId, start, end, cancelled }] },
    };
  },
};

export const CONTROL_WRITE_ROWS = {
  ...createResourceRows('/venues', ANY_ADMIN, () => ({ name: 'The Oval' })),
  ...createResourceRows('/floors', OWN_ADMINS, ({ venue, plan }) => ({
    venueId: venue.id,
    label: 'Upper tier',
    planFileId: plan.id,
  })),
  ...createResourceRows('/zones', OWN_ADMINS, ({ floor }) => ({
    floorId: floor.id,
    name: 'East Stand',
    capacity: 900,
  })),
  ...createResourceRows('/posts', OWN_ADMINS, ({ zone, template, type }) => ({
    zoneId: zone.id,
    name: 'Gate 6',
    x: 0.5,
    y: 0.5,
    checklistTemplateId: template.id,
    requiredTypeIds: [type.id],
    critical: true,
  })),
  ...createResourceRows('/checklist-templates', ANY_ADMIN, () => ({
    name: 'Turnstile',
    items: [{ id: 'turns', text: 'It turns freely' }],
  })),
  ...createResourceRows('/certificate-types', ANY_ADMIN, () => ({
    name: 'Fire marshal',
    validityMonths: 36,
    requiredForRole: false,
    allowOverride: true,
  })),
  ...createResourceRows('/teams', OWN_ADMINS, ({ event, captain }) => ({
    eventId: event.id,
    name: 'East',
    captainId: captain.id,
  })),
  ...createResourceRows(
    '/events',
    OWN_ADMINS,
    ({ venue, briefingFileId }) => ({
      venueId: venue.id,
      name: 'Town v United',
      date: EVENT_DATE,
      rotaLocked: false,
      briefingFileId,
    }),
    { startTime: '17:00', cancelled: false },
  ),
  'POST /events/:id/copies': {
    statuses: OWN_ADMINS,
    buildRequest: ({ event }) => ({
      params: { id: event.id },
      input: {
        copies: [{ date: '2028-07-10', name: 'Town v Athletic', startTime: '17:00' }],
        includesPeople: true,
      },
    }),
  },
  'POST /events/:id/availability/reminders': {
    statuses: OWN_ADMINS,
    buildRequest: async (fixture) => ({ params: { id: (await createEvent(fixture)).id } }),
  },
  'POST /events/:id/rota': ROTA_ROW,
  'POST /events/:id/rota/suggestion': {
    ...ROTA_ROW,
    // A shift that is not stored under this event is treated as new. Nothing is read or written.
    foreignIdStatuses: { 'input.shifts.0.id': 200, 'input.shifts.0.teamId': 200 },
  },
  'POST /concerns/:id/acknowledge': CONCERN_TRANSITION_ROW,
  'POST /concerns/:id/resolve': CONCERN_TRANSITION_ROW,
  'POST /corrections': {
    statuses: OWN_ADMINS,
    buildRequest: async (fixture) => ({
      input: {
        shiftId: fixture.shift.id,
        userId: fixture.steward.id,
        action: 'arrived',
        occurredAt: toEventInstant('11:30'),
        reason: 'From the paper sheet',
        voidedEntryId: (await createMark(fixture)).id,
      },
    }),
  },
};
