import {
  allowBlank,
  createEnumField,
  createObjectSchema,
  dateField,
  textField,
  timeField,
  uuidField,
} from './fields.js';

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
  from: createPartialTimeField('Enter the time you can start.'),
  to: createPartialTimeField('Enter the time you must finish.').test(
    'distinct',
    'The finish can’t be the same as the start.',
    (to, { parent }) => to === null || to !== parent.from,
  ),
  note: textField.transform((note) => note ?? '').default(''),
});
