import {
  allowBlank,
  createEnumField,
  createObjectSchema,
  dateField,
  textField,
  timeField,
  uuidField,
} from './fields.js';
import { isSkippedBoundary, SKIPPED_TIME_MESSAGE } from './localTimes.js';

/** Rejects the spring DST gap if `date` is given. `boundary` is "start" or "end". */
const createExistenceTest = (boundary) => ({
  name: 'exists',
  message: SKIPPED_TIME_MESSAGE,
  test: (time, { parent: { date, from, to } }) => !isSkippedBoundary(date, from, to, boundary),
});

/** Required when `state` is "partial", and cast to null otherwise. */
const createPartialTimeField = (requiredMessage) =>
  allowBlank(timeField)
    .default(null)
    .when('state', ([state], field) =>
      state === 'partial' ? field.required(requiredMessage) : field.transform(() => null),
    );

export const availabilitySchema = createObjectSchema({
  eventId: uuidField.required('eventId is required.'),
  // The event date that the user saw, which a postponement may have changed since.
  date: dateField,
  state: createEnumField(['available', 'unavailable', 'partial']).required('Choose an answer.'),
  from: createPartialTimeField('Enter the time you can start.').test(createExistenceTest('start')),
  to: createPartialTimeField('Enter the time you must finish.')
    .test(createExistenceTest('end'))
    .test(
      'distinct',
      'The finish can’t be the same as the start.',
      (to, { parent }) => to === null || to !== parent.from,
    ),
  note: textField.transform((note) => note ?? '').default(''),
});
