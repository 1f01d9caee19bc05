import { LIMITS } from '../limits.js';
import { getDurationMs, HOUR_MS } from '../time.js';
import {
  booleanField,
  createArrayField,
  createIntegerField,
  createObjectSchema,
  createUniqueKeyTest,
  dateField,
  formatNumber,
  instantField,
  timeField,
  uuidField,
  versionField,
} from './fields.js';
import { isSkippedBoundary, SKIPPED_TIME_MESSAGE } from './localTimes.js';

// The length of the day on which British Summer Time ends.
const MAX_SHIFT_DURATION_MS = 25 * HOUR_MS;

export const EDITABLE_SHIFT_FIELDS = ['postId', 'teamId', 'userId', 'start', 'end', 'cancelled'];

const assignmentFields = {
  postId: uuidField.required('Choose a post.'),
  teamId: uuidField.required('Choose a team.'),
  userId: uuidField.nullable().default(null),
};

function validateDuration(end, { parent, createError }) {
  const durationMs = getDurationMs({ start: parent.start, end });
  if (durationMs <= 0) return createError({ message: 'A shift must end after it starts.' });
  if (durationMs > MAX_SHIFT_DURATION_MS) {
    return createError({ message: 'A shift can last a day at most.' });
  }
  return true;
}

const shiftSchema = createObjectSchema({
  ...assignmentFields,
  id: uuidField.required('${path} is required.'),
  version: versionField.nullable(),
  start: instantField.required('${path} is required.'),
  end: instantField.required('${path} is required.').test('duration', validateDuration),
  cancelled: booleanField.default(false),
});

export const rotaSchema = createObjectSchema({
  shifts: createArrayField(shiftSchema, LIMITS.shiftsPerSave)
    .required('shifts is required.')
    .test(createUniqueKeyTest('id')),
});

/** A time field that rejects the spring DST gap. `boundary` is "start" or "end". */
const createBoundaryTimeField = (boundary) =>
  timeField.test(
    'exists',
    SKIPPED_TIME_MESSAGE,
    (time, { parent }) =>
      !isSkippedBoundary(parent.date, parent.startTime, parent.endTime, boundary),
  );

/** A shift's times as entered in a form: a London date and two local times. */
export const slotTimesFormSchema = createObjectSchema({
  date: dateField.required('Choose the day.'),
  startTime: createBoundaryTimeField('start').required('Enter the start time.'),
  endTime: createBoundaryTimeField('end')
    .required('Enter the end time.')
    .test(
      'distinct',
      'The end can’t be the same as the start.',
      (endTime, { parent }) => endTime !== parent.startTime,
    ),
});

export const newSlotsFormSchema = slotTimesFormSchema.shape({
  postIds: createArrayField(uuidField, LIMITS.shiftsPerSave).min(1, 'Choose at least one post.'),
  teamId: assignmentFields.teamId,
  slotsPerPost: createIntegerField(1, LIMITS.shiftsPerSave).test(
    'total',
    `Add at most ${formatNumber(LIMITS.shiftsPerSave)} slots in all.`,
    (slotsPerPost, { parent }) => slotsPerPost * parent.postIds.length <= LIMITS.shiftsPerSave,
  ),
});

export const moveFormSchema = createObjectSchema({
  postId: uuidField.nullable(),
  teamId: uuidField.nullable(),
});
