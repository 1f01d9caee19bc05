import { randomUUID } from 'node:crypto';
import { addDaysToDate, getLondonDate, HOUR_MS, toIso } from '../../rules/time.js';

// Devices may hold actions in this format for as long as they stay offline. Add a row for a new
// kind, and never change an existing row or field.

const RECORD_NAMES = [
  'user',
  'venue',
  'floor',
  'zone',
  'post',
  'event',
  'team',
  'shift',
  'type',
  'certificate',
  'unusedCertificate',
  'absence',
  'concern',
  'radioConcern',
];
const ED25519_PUBLIC_KEY = 'd75a980182b10ab7d54bfed3c964073a0ee172f3daa62325af021a68f707511a';

// Each row is `[kind, payload, clientId]`. A created record's id is its action's clientId.

const buildSetupRows = ({ ids, userId, date, start, end }) => [
  ['registerBadgeKey', { publicKey: ED25519_PUBLIC_KEY }],
  ['saveUser', { name: 'Ben Hughes', email: `${ids.user}@example.org`, role: 'captain' }, ids.user],
  ['inviteUser', { id: ids.user }],
  ['inviteAllUsers', {}],
  ['signOutUser', { id: ids.user }],
  ['setPortrait', { id: ids.user, photoFileId: null }],
  ['removePasskey', { id: ids.passkey }],
  ['resetCalendarFeed', {}],
  ['stopCalendarFeed', {}],
  ['markAlertsRead', { alertIds: [randomUUID()] }],
  ['saveCertificateType', { name: 'Crowd safety', validityMonths: 12 }, ids.type],
  ['saveChecklistTemplate', { name: 'Turnstile', items: [{ id: 'turns', text: 'It turns' }] }],
  ['saveVenue', { name: 'Riverside' }, ids.venue],
  ['saveFloor', { venueId: ids.venue, label: 'Concourse' }, ids.floor],
  ['saveZone', { floorId: ids.floor, name: 'East Stand', capacity: 500 }, ids.zone],
  ['savePost', { zoneId: ids.zone, name: 'Gate 9', x: 0.5, y: 0.5 }, ids.post],
  ['saveEvent', { venueId: ids.venue, name: 'Cup replay', date }, ids.event],
  ['saveTeam', { eventId: ids.event, name: 'East', captainId: ids.user }, ids.team],
  ['remindAvailability', { eventId: ids.event }],
  [
    'saveRota',
    {
      eventId: ids.event,
      shifts: [{ id: ids.shift, postId: ids.post, teamId: ids.team, userId, start, end }],
    },
  ],
  ['copyEvent', { eventId: ids.event, copies: [{ date: addDaysToDate(date, 7) }] }],
  ['markShiftSeen', { shiftId: ids.shift, version: 1 }],
];

function buildFieldRows({ ids, userId, date }) {
  const { event: eventId, shift: shiftId, post: postId } = ids;
  const pin = { eventId, floorId: ids.floor, x: 0.5, y: 0.5 };
  const buildConcern = (source) => ({
    fields: { ...pin, category: 'Crowding', description: 'Queue on the stairs', source },
    displayFields: { eventName: 'Cup replay', floorLabel: 'Concourse', postName: 'Gate 9' },
  });
  const results = [{ itemId: 'turns', text: 'It turns', result: 'OK' }];
  return [
    ['saveAvailability', { eventId, date, state: 'available' }],
    ['reportAbsence', { shiftId, reason: 'Train cancelled' }, ids.absence],
    ['withdrawAbsence', { shiftId, absenceId: ids.absence }],
    ['addCertificate', { userId, typeId: ids.type, issuedOn: date }, ids.certificate],
    ['recordAttendance', { shiftId, userId, postId, action: 'check_in' }],
    ['submitPreCheck', { shiftId, postId, results }],
    ['recordBriefing', { eventId, teamIds: [ids.team], attendeeIds: [userId], fileId: null }],
    ['recordHeadcount', { eventId, zoneId: ids.zone, count: 120 }],
    ['signOff', { eventId, reason: null, outstanding: [] }],
    ['reportConcern', buildConcern('app'), ids.concern],
    ['withdrawConcern', { concernId: ids.concern, transition: 'withdraw' }],
    ['logRadioConcern', buildConcern('radio'), ids.radioConcern],
    ['markAttendance', { shiftId, userId, postId, action: 'left' }],
    ['addCertificate', { userId, typeId: ids.type, issuedOn: '2020-01-01' }, ids.unusedCertificate],
  ];
}

const buildFollowUpRows = ({ ids, userId, start }) => [
  ['answerConcern', { concernId: ids.radioConcern, transition: 'resolve', note: 'Cleared' }],
  [
    'correctAttendance',
    { shiftId: ids.shift, userId, action: 'arrived', occurredAt: start, reason: 'Seen on post' },
  ],
  ['reviewCertificate', { id: ids.certificate, review: 'rejected', note: 'Unreadable' }],
  ['removeCertificate', { id: ids.unusedCertificate }],
];

/** Stored actions of every kind, queued by `admin`, in an order that the server accepts. */
export function buildVersion1Queue(admin, passkeyId) {
  const nowMs = Date.now();
  const now = toIso(nowMs);
  const ids = Object.fromEntries(RECORD_NAMES.map((name) => [name, randomUUID()]));
  const context = {
    ids: { ...ids, passkey: passkeyId },
    userId: admin.id,
    date: getLondonDate(nowMs),
    start: now,
    end: toIso(nowMs + 4 * HOUR_MS),
  };
  const envelope = { deviceAt: now, deviceId: randomUUID(), lastServerTime: now, clockOffset: 0 };
  const fieldRows = buildFieldRows(context);

  return [...buildSetupRows(context), ...fieldRows, ...buildFollowUpRows(context)].map(
    (row, index) => {
      const [kind, payload, clientId = randomUUID()] = row;
      return {
        formatVersion: 1,
        createdAt: now,
        state: 'pending',
        tries: 0,
        sequenceNumber: nowMs + index,
        clientId,
        kind,
        payload,
        summary: { title: kind },
        actor: { id: admin.id, name: admin.name },
        occurredAt: now,
        envelope: fieldRows.includes(row) ? envelope : null,
        delay: null,
      };
    },
  );
}
