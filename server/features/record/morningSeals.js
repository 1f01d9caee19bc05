import { groupBy } from '../../../rules/collections.js';
import { ALTERED_RECORD_WARNING } from '../../../rules/exports.js';
import { formatNumber } from '../../../rules/schemas/fields.js';
import { formatDateWithYear, getLondonDate } from '../../../rules/time.js';
import { prepareStatement } from '../../db/statements.js';
import { enqueueMail } from '../../jobs/enqueue.js';
import { getRecordBoundary } from './boundary.js';
import { computeSeal, insertSeals } from './seals.js';

// Past events with no seal that covers all their entries and uploaded files. Ignores export seals,
// because only morning seals are e-mailed.
const selectEventsToSeal = prepareStatement(`
  select e.id, e."orgId", e.name, e.date, o.name as "orgName"
  from events e join organisations o on o.id = e."orgId"
  cross join lateral (select max(number) as number from entries where "eventId" = e.id) last_entry
  where e.date < :today and last_entry.number is not null and not exists (
    select from seals s
    where s."eventId" = e.id and s.source = 'morning' and s."lastEntryNumber" >= last_entry.number
      and s."fileHashes" is not null and not exists (
        select from jsonb_each_text(s."fileHashes") sealed (id, sha256)
        join files f on f.id = cast(sealed.id as uuid)
        where sealed.sha256 is null and f.bytes is not null))
  order by e.date, e.name`);

function describeSeal({ event, seal }) {
  const lines = [
    `${event.name}, ${formatDateWithYear(event.date)}`,
    `Entries: ${formatNumber(seal.entryCount)}`,
    `Seal: ${seal.sha256}`,
  ];
  if (!seal.matchesEarlierSeals) lines.push(ALTERED_RECORD_WARNING);
  return lines.join('\n');
}

function buildSealMessage({ now, settings }, sealedEvents) {
  const { orgName } = sealedEvents[0].event;
  const isIntact = sealedEvents.every(({ seal }) => seal.matchesEarlierSeals);
  const title = `Tabard record seals for ${orgName}, ${formatDateWithYear(getLondonDate(now))}`;
  const paragraphs = [
    'Keep this e-mail. It is a copy, held outside Tabard, of the seal on each event record below. If a sealed entry, photo, plan or briefing is ever changed or removed, the record will stop matching its seal.',
    ...sealedEvents.map(describeSeal),
    `To check a record, paste its seal at ${settings.publicUrl}/control/check-export`,
  ];
  return { subject: isIntact ? title : `Warning: ${title}`, text: paragraphs.join('\n\n') };
}

async function sealOrganisationEvents(context, orgId, events) {
  const sealedEvents = [];
  for (const event of events) {
    const boundary = await getRecordBoundary(context.db, event.id);
    sealedEvents.push({ event, seal: await computeSeal(context, event, boundary, 'morning') });
  }

  const message = buildSealMessage(context, sealedEvents);
  const admins = await context.db('users').where({ orgId, role: 'admin', active: true });
  const seals = sealedEvents.map(({ seal }) => seal);
  const messages = admins.map(({ email }) => ({ ...message, to: email }));
  await context.db.transaction(async (db) => {
    await insertSeals(db, seals);
    await enqueueMail({ db }, messages);
  });
}

/**
 * Seals each past event with new entries or files, and e-mails the seals. `context` is
 * `{ db, now, settings }`.
 */
export async function sealPastEvents(context) {
  const events = await selectEventsToSeal(context.db, { today: getLondonDate(context.now) });
  for (const [orgId, orgEvents] of groupBy(events, (event) => event.orgId)) {
    await sealOrganisationEvents(context, orgId, orgEvents);
  }
}
