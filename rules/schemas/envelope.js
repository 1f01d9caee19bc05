import { DAY_MS } from '../time.js';
import {
  createIntegerField,
  createNumberField,
  createObjectSchema,
  instantField,
  uuidField,
} from './fields.js';

const MAX_CLOCK_OFFSET_MS = 100 * 365 * DAY_MS;

/** Fields common to every authenticated write. */
export const writeEnvelopeSchema = createObjectSchema({
  clientId: uuidField.required('clientId is required: a new UUID for each write.'),
});

/** Fields common to writes that a device may queue offline and send later. */
export const fieldWriteEnvelopeSchema = writeEnvelopeSchema.shape({
  deviceAt: instantField.required('deviceAt is required: the device time of the action.'),
  sentAt: instantField.required('sentAt is required: the device time of this request.'),
  lastServerTime: instantField.nullable(),
  clockOffset: createNumberField(-MAX_CLOCK_OFFSET_MS, MAX_CLOCK_OFFSET_MS).nullable(),
  deviceId: uuidField.nullable(),
  sequenceNumber: createIntegerField(0, Number.MAX_SAFE_INTEGER).nullable(),
  lat: createNumberField(-90, 90).nullable(),
  lng: createNumberField(-180, 180).nullable(),
});
