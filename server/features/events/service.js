import { indexById } from '../../../rules/collections.js';
import { getFileUrl } from '../../../rules/files.js';
import { isAdmin } from '../../../rules/roles.js';
import { addDaysToDate, getLondonDate } from '../../../rules/time.js';
import { getOrgRow, insertOrgRow, queryOrgRows, updateOrgRow } from '../../db/orgScope.js';
import { prepareStatement } from '../../db/statements.js';
import { attachFile } from '../files/attachments.js';
import { listTeams } from './teams.js';

const DEFAULT_HISTORY_DAYS = 14;

const selectStaffingTotals = prepareStatement(`
  select e.id, count(s.id) as "shiftCount", count(s."userId") as "filledCount",
    min(s.start) as start, max(s."end") as "end"
  from unnest(cast(:eventIds as uuid[])) as e (id)
  left join shifts s on s."eventId" = e.id and not s.cancelled
  group by e.id`);

const serialiseEvent = (event) => ({ ...event, pdfUrl: getFileUrl(event.briefingFileId) });

/** `from` defaults to DEFAULT_HISTORY_DAYS ago, so the response does not grow with history. */
export async function listEvents(context) {
  const { db, actor, now, input } = context;
  const fromDate = input.from ?? addDaysToDate(getLondonDate(now), -DEFAULT_HISTORY_DAYS);
  const events = await queryOrgRows(context, 'events')
    .join('venues', 'venues.id', 'events.venueId')
    .whereBetween('date', [fromDate, input.to ?? 'infinity'])
    .orderBy(['date', 'events.name'])
    .select('events.*', 'venues.name as venueName');
  const items = events.map(serialiseEvent);
  if (!input.staffing || !isAdmin(actor)) return { items };

  const eventIds = events.map((event) => event.id);
  const totalsById = indexById(await selectStaffingTotals(db, { eventIds }));
  return { items: items.map((event) => ({ ...event, ...totalsById.get(event.id) })) };
}

export async function getEvent(context) {
  const event = await getOrgRow(context, 'events', context.params.id);
  const venue = await getOrgRow(context, 'venues', event.venueId);
  const teams = await listTeams(context, event.id);
  return { ...serialiseEvent(event), venueName: venue.name, teams };
}

async function attachBriefing(context, eventId) {
  const { briefingFileId } = context.input;
  if (briefingFileId) await attachFile(context, briefingFileId, 'briefing', eventId);
}

export async function createEvent(context) {
  await getOrgRow(context, 'venues', context.input.venueId);
  await attachBriefing(context, context.clientId);
  return serialiseEvent(await insertOrgRow(context, 'events', context.input));
}

export async function updateEvent(context) {
  await attachBriefing(context, context.params.id);
  return serialiseEvent(await updateOrgRow(context, 'events', context.params.id, context.input));
}
