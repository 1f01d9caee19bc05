import { getCorrectionTimeError, getFutureTimeError } from '../corrections.js';
import { OUTSTANDING_TYPES } from '../readiness.js';
import { toInstant } from '../time.js';
import {
  allowBlank,
  createArrayField,
  createEnumField,
  createObjectSchema,
  dateField,
  instantField,
  nameField,
  textField,
  timeField,
  uuidField,
} from './fields.js';

const MAX_OUTSTANDING_ITEMS = 20_000;

export const boardFilterSchema = createObjectSchema({ at: instantField });

export const logFilterSchema = createObjectSchema({
  at: instantField,
  search: nameField.default(''),
  beforeId: uuidField,
});

const correctionFields = {
  action: createEnumField(['arrived', 'left', 'stood_down', 'undo']).required(
    'Choose what happened.',
  ),
  reason: textField.required('Give a reason. It is kept in the record.'),
};

export const correctionSchema = createObjectSchema({
  ...correctionFields,
  shiftId: uuidField.required('Choose a shift.'),
  userId: uuidField.required('Choose a person.'),
  occurredAt: instantField.when('action', ([action], field) =>
    action === 'undo' ? field.nullable().strip() : field.required('Enter the time.'),
  ),
  voidedEntryId: uuidField.when('action', ([action], field) =>
    action === 'undo' ? field.required('Choose the entry to strike out.') : field.nullable(),
  ),
});

const requiredDateField = dateField.required('Enter the date.');
const requiredTimeField = timeField.required('Enter the time.');

/** A London time on the sibling field `date`. `getError(instant)` returns a message or null. */
const createLocalTimeField = (getError) =>
  requiredTimeField.test('instant', (time, { parent: { date }, createError }) => {
    if (!requiredDateField.isValidSync(date) || !requiredTimeField.isValidSync(time)) return true;
    const instant = toInstant(date, time);
    const message = instant
      ? getError(instant)
      : 'The clocks go forward then, so that time doesn’t exist.';
    return message ? createError({ message }) : true;
  });

export const createPastTimeFormSchema = (now) =>
  createObjectSchema({
    date: requiredDateField,
    time: createLocalTimeField((instant) => getFutureTimeError(instant, now)),
  });

const omitWhenUndoing = (field) =>
  field.when('action', { is: 'undo', then: () => textField.strip() });

export const createCorrectionFormSchema = (shift, now) =>
  createObjectSchema({
    ...correctionFields,
    date: omitWhenUndoing(requiredDateField),
    time: omitWhenUndoing(
      createLocalTimeField((instant) => getCorrectionTimeError(shift, instant, now)),
    ),
  });

const SIGN_OFF_REASON_MESSAGE = 'Say why it is safe to open with these outstanding.';

const createSignOffReasonField = (hasOutstandingItems) =>
  hasOutstandingItems ? textField.required(SIGN_OFF_REASON_MESSAGE) : allowBlank(textField);

export const createSignOffFormSchema = (hasOutstandingItems) =>
  createObjectSchema({ reason: createSignOffReasonField(hasOutstandingItems) });

const outstandingItemSchema = createObjectSchema({
  type: createEnumField(OUTSTANDING_TYPES).required('type is required.'),
  text: textField.required('text is required.'),
});

export const signOffSchema = createObjectSchema({
  outstanding: createArrayField(outstandingItemSchema, MAX_OUTSTANDING_ITEMS).required(
    'outstanding is required: the items that were on screen.',
  ),
  reason: textField.when('outstanding', ([items]) => createSignOffReasonField(items?.length > 0)),
});
