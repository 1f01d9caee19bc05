import { toIso } from '../../../rules/time.js';
import { sealPastEvents } from '../../features/record/morningSeals.js';

export const name = 'seal_past_events';
export const schedule = '0 6 * * *';

export const runTask = (payload, { db, settings, getTime }) =>
  sealPastEvents({ db, settings, now: toIso(getTime()) });
