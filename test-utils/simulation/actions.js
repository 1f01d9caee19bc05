import { randomUUID } from 'node:crypto';

// Each builder takes `(actor, clientId)` and returns `{ kind, payload }`, and optionally:
//   photos              What the form attaches
//   isRefusalExpected   True if the server must refuse it
//   photosByRow         The photos of each row that it must store. Defaults to one row of `photos`

const MIN_PHOTO_EDGE_PX = 16;

const pickRandom = ({ getRandom }, items) => items[Math.floor(getRandom() * items.length)];

export const findLastAction = ({ savedActions }, ...kinds) =>
  savedActions.findLast(({ kind }) => kinds.includes(kind));

/** Each photo has unique dimensions, which identify it after the server has re-encoded it. */
function createPhoto(actor) {
  actor.photoCount += 1;
  return {
    fileId: randomUUID(),
    width: MIN_PHOTO_EDGE_PX + actor.index,
    height: MIN_PHOTO_EDGE_PX + actor.photoCount,
  };
}

function buildBadgeAction(actor) {
  const { shift, markedShifts, savedActions } = actor;
  const hasCheckedIn = savedActions.some(({ payload }) => payload.action === 'check_in');
  const mustCheckIn = !hasCheckedIn && markedShifts.includes(shift);
  const action = mustCheckIn ? 'check_in' : pickRandom(actor, ['check_in', 'check_out']);
  return {
    kind: 'recordAttendance',
    payload: { shiftId: shift.id, userId: shift.userId, action },
    isRefusalExpected: action === 'check_out' && !hasCheckedIn,
  };
}

function buildMark(actor) {
  const { id: shiftId, userId } = pickRandom(actor, actor.markedShifts);
  const action = pickRandom(actor, ['arrived', 'stood_down', 'left']);
  return { kind: 'markAttendance', payload: { shiftId, userId, action } };
}

function buildUndo(actor) {
  const mark = findLastAction(actor, 'markAttendance');
  if (!mark || mark.payload.action === 'undo') return buildMark(actor);
  const payload = { ...mark.payload, action: 'undo', voidedEntryId: mark.clientId };
  return { kind: 'markAttendance', payload };
}

function buildHeadcount({ fixture, zone, getRandom }) {
  const count = Math.floor(getRandom() * 600);
  const payload = { eventId: fixture.event.id, zoneId: zone.id, count };
  return { kind: 'recordHeadcount', payload };
}

function buildBriefing({ fixture, team, markedShifts }) {
  const attendeeIds = markedShifts.map(({ userId }) => userId);
  return {
    kind: 'recordBriefing',
    payload: { eventId: fixture.event.id, teamIds: [team.id], attendeeIds },
    // The briefing, then one row per attendee.
    photosByRow: [[], ...attendeeIds.map(() => [])],
  };
}

function buildConcern(actor) {
  const { event, floor } = actor.fixture;
  const isFromRadio = actor.user.role === 'admin';
  const photos = actor.getRandom() < 0.5 ? [createPhoto(actor)] : [];
  const fields = {
    eventId: event.id,
    floorId: floor.id,
    x: 0.5,
    y: 0.5,
    category: 'Other',
    description: 'Loose barrier',
    source: isFromRadio ? 'radio' : 'app',
    photoFileId: photos[0]?.fileId,
  };
  return { kind: isFromRadio ? 'logRadioConcern' : 'reportConcern', payload: { fields }, photos };
}

function buildConcernWithdrawal(actor, clientId) {
  const report = findLastAction(actor, 'reportConcern');
  if (!report) return buildConcern(actor);
  return {
    kind: 'withdrawConcern',
    // The entry's id is random, so `note` identifies it.
    payload: { concernId: report.clientId, transition: 'withdraw', note: clientId },
    photosByRow: report.photosByRow,
    isRefusalExpected: findLastAction(actor, 'reportConcern', 'withdrawConcern') !== report,
  };
}

function buildPreCheck(actor) {
  const photos = Array.from({ length: pickRandom(actor, [0, 1, 2]) }, () => createPhoto(actor));
  const issues = photos.map(({ fileId }, index) => ({
    itemId: `gate-${index}`,
    text: 'The gate opens',
    result: 'Issue',
    note: 'Padlocked',
    photoFileId: fileId,
  }));
  const results = [{ itemId: 'exits', text: 'Exits are clear', result: 'OK' }, ...issues];
  return {
    kind: 'submitPreCheck',
    payload: { shiftId: actor.shift.id, postId: actor.shift.postId, results },
    photos,
    // The pre-check, then one concern per issue.
    photosByRow: [photos, ...photos.map((photo) => [photo])],
  };
}

function buildCertificate(actor) {
  const photo = createPhoto(actor);
  const typeId = actor.fixture.certificateType.id;
  const payload = { typeId, issuedOn: '2024-01-10', imageFileId: photo.fileId };
  return { kind: 'addCertificate', payload, photos: [photo] };
}

function buildAvailability(actor, clientId) {
  const state = pickRandom(actor, ['available', 'unavailable']);
  // An answer overwrites the previous one's row, so `note` identifies it.
  const payload = { eventId: actor.fixture.nextEvent.id, state, note: clientId };
  return { kind: 'saveAvailability', payload };
}

const buildAbsence = ({ shift }) => ({
  kind: 'reportAbsence',
  payload: { shiftId: shift.id, reason: 'Unwell' },
});

function buildAbsenceWithdrawal(actor) {
  const report = findLastAction(actor, 'reportAbsence');
  if (!report) return buildAbsence(actor);
  return {
    kind: 'withdrawAbsence',
    payload: { shiftId: actor.shift.id, absenceId: report.clientId },
    isRefusalExpected: findLastAction(actor, 'reportAbsence', 'withdrawAbsence') !== report,
  };
}

const buildSignOff = ({ fixture }) => ({
  kind: 'signOff',
  payload: { eventId: fixture.event.id, outstanding: [], reason: 'Cover arranged' },
});

// A repeated builder is proportionally more likely.
const BUILDERS_BY_ROLE = {
  steward: [
    buildBadgeAction,
    buildBadgeAction,
    buildBadgeAction,
    buildConcern,
    buildConcernWithdrawal,
    buildPreCheck,
    buildCertificate,
    buildAvailability,
    buildAbsence,
    buildAbsenceWithdrawal,
  ],
  captain: [buildMark, buildMark, buildUndo, buildHeadcount, buildBriefing, buildConcern],
  admin: [buildConcern, buildSignOff, buildMark, buildUndo, buildCertificate, buildAvailability],
};

export function buildRandomAction(actor) {
  const clientId = randomUUID();
  const buildAction = pickRandom(actor, BUILDERS_BY_ROLE[actor.user.role]);
  const { photos = [], photosByRow = [photos], ...fields } = buildAction(actor, clientId);
  return { clientId, photos, photosByRow, ...fields };
}
