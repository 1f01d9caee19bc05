import { buildInterval } from '../time.js';
import { createObjectSchema, dateField, timeField } from './fields.js';

export const SKIPPED_TIME_MESSAGE = 'That time doesn’t exist: the clocks go forward that night.';

const localIntervalSchema = createObjectSchema({
  date: dateField.required(),
  startTime: timeField.required(),
  endTime: timeField.required(),
});

/** Whether a valid interval's `boundary`, "start" or "end", falls in the spring DST gap. */
export const isSkippedBoundary = (date, startTime, endTime, boundary) =>
  localIntervalSchema.isValidSync({ date, startTime, endTime }) &&
  buildInterval(date, startTime, endTime)[boundary] === null;
