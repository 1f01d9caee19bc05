import createCalendar from 'ical-generator';
import { DAY_MS, toIso, toMillis } from '../../../rules/time.js';
import { ApiError } from '../../http/errors.js';
import { FileResponse } from '../../http/responses.js';
import { selectFeedOwner, selectFeedShifts } from './queries.js';
import { TOKEN_PATTERN } from './service.js';

const HISTORY_MS = 90 * DAY_MS;
const REFRESH_INTERVAL_SECONDS = 3600;

// The shift id is the UID, so a calendar updates its entry after an edit instead of adding one.
const buildCalendarEvent = (shift, publicUrl) => ({
  id: shift.id,
  sequence: shift.version,
  stamp: new Date(shift.updatedAt),
  start: new Date(shift.start),
  end: new Date(shift.end),
  summary: `${shift.eventName}: ${shift.postName}`,
  location: shift.venueName,
  description: [
    `Post: ${shift.postName}, ${shift.zoneName}, ${shift.floorLabel}`,
    `Team: ${shift.teamName}`,
    'Calendars can be hours behind. Check Tabard before you set off.',
  ].join('\n'),
  url: `${publicUrl}/shifts/${shift.id}`,
});

export async function getCalendarFile({ db, now, services, params: { token } }) {
  const [owner] = TOKEN_PATTERN.test(token) ? await selectFeedOwner(db, { token }) : [];
  if (!owner) throw new ApiError('not_found', 'This calendar address is no longer in use.');

  const since = toIso(toMillis(now) - HISTORY_MS);
  const shifts = await selectFeedShifts(db, { userId: owner.id, since });
  const calendar = createCalendar({
    name: `${owner.orgName} shifts`,
    prodId: { company: 'Tabard', product: 'Shifts' },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: shifts.map((shift) => buildCalendarEvent(shift, services.settings.publicUrl)),
  });
  return new FileResponse({ contentType: 'text/calendar', body: calendar.toString() });
}
