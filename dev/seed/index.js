import {
  addDaysToDate,
  buildInterval,
  getLondonDate,
  HOUR_MS,
  MINUTE_MS,
  toIso,
  toMillis,
} from '../../rules/time.js';
import { createOrganisation } from '../../server/features/organisations/service.js';
import { importModules } from '../../server/importModules.js';
import { openSeedContext } from './context.js';
import { createEvent } from './events.js';
import { createUsers, TEST_LOGINS } from './users.js';
import { createVenue } from './venue.js';

// A step exports `seedOrganisation(seed)`, `seedEvent(seed, { event, teams, shifts, timing })` or
// both. `timing` is "past", "live" or "future". Steps run in file name order.
const steps = await importModules(new URL('./steps/', import.meta.url));

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const SCHEDULED_EVENTS = [
  { dayOffset: -6, name: 'Aldermoor Town v Kelsby Rovers', timing: 'past' },
  { dayOffset: 3, name: 'Aldermoor Town v Port Averley', timing: 'future' },
  { dayOffset: 10, name: 'County Cup semi-final', timing: 'future' },
  { dayOffset: 17, name: 'Aldermoor Town v Denholt Athletic', timing: 'future', isUnstaffed: true },
];

async function seedEvent(seed, options) {
  seed.setTime(Math.min(Date.now(), toMillis(options.interval.start)) - 48 * HOUR_MS);
  const eventData = { ...(await createEvent(seed, options)), timing: options.timing };
  for (const step of steps) await step.seedEvent?.(seed, eventData);
}

async function seedOrganisation(seed) {
  seed.setTime(Date.now() - 14 * 24 * HOUR_MS);
  await createUsers(seed);
  await createVenue(seed);
  await seed.reloadRecords();
  for (const step of steps) await step.seedOrganisation?.(seed);
  await seed.reloadRecords();

  for (const { dayOffset, ...options } of SCHEDULED_EVENTS) {
    const date = addDaysToDate(getLondonDate(Date.now()), dayOffset);
    await seedEvent(seed, { ...options, interval: buildInterval(date, '13:00', '18:00') });
  }
}

/** An interval around now that overlaps no existing shift, or null if a shift is in progress. */
async function findLiveInterval(db) {
  const now = toIso(Date.now());
  const queryShifts = () => db('shifts').where({ cancelled: false });
  const [{ max: previousEnd }] = await queryShifts().where('start', '<=', now).max('end');
  const [{ min: nextStart }] = await queryShifts().where('start', '>', now).min('start');
  if (previousEnd > now) return null;

  const startMs = (Math.floor(Date.now() / QUARTER_HOUR_MS) - 3) * QUARTER_HOUR_MS;
  return {
    start: toIso(Math.max(startMs, toMillis(previousEnd ?? 0))),
    end: toIso(Math.min(startMs + 6 * HOUR_MS, toMillis(nextStart ?? Infinity))),
  };
}

/** Seeds an empty database through the API. On every run, ensures that an event is in progress. */
export async function seedDatabase(services) {
  const { db } = services;
  const existingAdmin = await db('users').where({ email: TEST_LOGINS.admin }).first();
  const organisation = {
    name: 'Aldermoor Town FC',
    adminName: 'Sam Okafor',
    adminEmail: TEST_LOGINS.admin,
  };
  const seed = await openSeedContext(
    services,
    existingAdmin ?? (await createOrganisation(db, organisation)),
  );

  try {
    if (existingAdmin) await seed.reloadRecords();
    else await seedOrganisation(seed);
    const interval = await findLiveInterval(db);
    if (interval)
      await seedEvent(seed, { name: 'Aldermoor Town v Wexcombe City', timing: 'live', interval });
  } finally {
    await seed.close();
  }
}
