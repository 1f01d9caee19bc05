import { indexById } from '../../../rules/collections.js';
import { getFileUrl } from '../../../rules/files.js';
import { getCurrentScopeStart, selectPage } from '../../../rules/listScopes.js';
import { isAdmin } from '../../../rules/roles.js';
import { getEventSearchFields } from '../../../rules/search.js';
import { getOrgRow, insertOrgRow, queryOrgRows, updateOrgRow } from '../../db/orgScope.js';
import { createFieldError } from '../../http/errors.js';
import { attachFile } from '../files/attachments.js';
import { lockOrganisation } from '../organisations/lock.js';
import { appendEntries } from '../record/append.js';
import {
  assertEventArchivable,
  cancelShifts,
  postponeShifts,
  reinstateShifts,
} from './lifecycle.js';
import { selectArchivedPosts, selectStaffingTotals, selectTeamTotals } from './queries.js';
import { listTeams } from './teams.js';

const serialiseEvent = (event) => ({ ...event, pdfUrl: getFileUrl(event.briefingFileId) });

async function loadEvents(context, applyFilter) {
  const { archived, to = 'infinity' } = context.input;
  const query = queryOrgRows(context, 'events')
    .join('venues', 'venues.id', 'events.venueId')
    .where(applyFilter)
    .where('date', '<=', to)
    .orderBy(['date', 'events.name', 'events.id'])
    .select('events.*', 'venues.name as venueName');
  if (archived !== undefined) query.where('events.archived', archived);
  return (await query).map(serialiseEvent);
}

/** Like selectScope, but it filters in SQL, so that a poll does not load every past event. */
async function loadEventScope(context) {
  const { now, input } = context;
  const { id, scope, from = getCurrentScopeStart(now) } = input;
  if (id) return { items: await loadEvents(context, (query) => query.where('events.id', id)) };

  const filterPast = (query) => query.where('date', '<', from);
  if (scope === 'past') {
    const events = (await loadEvents(context, filterPast)).reverse();
    return selectPage(events, input, getEventSearchFields);
  }
  const items = await loadEvents(context, (query) => query.where('date', '>=', from));
  if (!scope) return { items };
  const [{ count }] = await queryOrgRows(context, 'events').where(filterPast).count();
  return { items, pastCount: count };
}

export async function listEvents(context) {
  const { db, actor, input } = context;
  const list = await loadEventScope(context);
  if (!input.staffing || !isAdmin(actor)) return list;

  const eventIds = list.items.map((event) => event.id);
  const totalsById = indexById(await selectStaffingTotals(db, { eventIds }));
  return { ...list, items: list.items.map((event) => ({ ...event, ...totalsById.get(event.id) })) };
}

export async function getEvent(context) {
  const { db, params } = context;
  const event = await getOrgRow(context, 'events', params.id);
  const venue = await getOrgRow(context, 'venues', event.venueId);
  const [totals] = await selectStaffingTotals(db, { eventIds: [event.id] });
  const totalsByTeamId = indexById(await selectTeamTotals(db, { eventId: event.id }));
  const teams = (await listTeams(context, event.id)).map((team) => ({
    ...team,
    ...totalsByTeamId.get(team.id),
  }));
  const archivedPosts = await selectArchivedPosts(db, { orgId: event.orgId, eventId: event.id });
  return { ...serialiseEvent(event), ...totals, venueName: venue.name, teams, archivedPosts };
}

async function getActiveVenue(context, venueId) {
  const venue = await getOrgRow(context, 'venues', venueId);
  if (venue.archived) {
    throw createFieldError(
      'venueId',
      `${venue.name} is archived. Restore it first.`,
      'rule_violation',
    );
  }
  return venue;
}

/** `values` are the columns of the new event, including its `id`. */
export async function insertEvent(context, values) {
  const venue = await getActiveVenue(context, values.venueId);
  if (values.briefingFileId)
    await attachFile(context, values.briefingFileId, 'briefing', values.id);
  const event = await insertOrgRow(context, 'events', values);
  return { ...serialiseEvent(event), venueName: venue.name };
}

export const createEvent = (context) =>
  insertEvent(context, { ...context.input, id: context.clientId });

function buildEventEntries(before, after) {
  const actions = [
    before.name !== after.name && 'renamed',
    before.date !== after.date && 'postponed',
    !before.cancelled && after.cancelled && 'cancelled',
    before.cancelled && !after.cancelled && 'reinstated',
  ];
  const detail = {
    name: after.name,
    date: after.date,
    before: { name: before.name, date: before.date },
  };
  return actions
    .filter(Boolean)
    .map((action) => ({ eventId: after.id, kind: 'event', action, detail }));
}

/** Applies the change from `before` to `after` to the event's shifts. Returns any `reopenedCounts`. */
async function updateEventShifts(context, before, after) {
  const { startTime } = context.input;
  if (before.date !== after.date || startTime) {
    if (before.cancelled || after.cancelled) {
      const message = 'A cancelled event can’t be moved. Reinstate it, or copy it to the new date.';
      throw createFieldError('date', message, 'rule_violation');
    }
    return postponeShifts(context, after, { fromDate: before.date, startTime });
  }
  if (before.cancelled && !after.cancelled) return reinstateShifts(context, after);
  if (!before.cancelled && after.cancelled) await cancelShifts(context, after);
  return undefined;
}

/** Shifts, concerns and headcounts refer to places at the event's venue. */
async function assertVenueChangeable(context, event, venueId) {
  await getActiveVenue(context, venueId);
  const entries = context.db('entries').where({ eventId: event.id }).whereNot({ kind: 'event' });
  if (await entries.first('id')) {
    const message = 'This event already has shifts or records at its venue. Create a new event.';
    throw createFieldError('venueId', message, 'rule_violation');
  }
}

export async function updateEvent(context) {
  const { startTime, ...changes } = context.input;
  await lockOrganisation(context);
  const before = await getOrgRow(context, 'events', context.params.id);
  const { venueId = before.venueId } = changes;
  if (venueId !== before.venueId) await assertVenueChangeable(context, before, venueId);
  if (changes.briefingFileId)
    await attachFile(context, changes.briefingFileId, 'briefing', before.id);

  const after = await updateOrgRow(context, 'events', before.id, changes);
  await appendEntries(context, buildEventEntries(before, after));
  const reopenedCounts = await updateEventShifts(context, before, after);
  if (changes.archived) await assertEventArchivable(context, after);
  return { ...serialiseEvent(after), reopenedCounts };
}
