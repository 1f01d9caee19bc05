import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import { MINUTE_MS, toMillis } from '../../../rules/time.js';

const BRIEFING_PAGES = [
  {
    'Before gates open':
      'Sign on with your captain, collect your tabard and radio, and complete the pre-check at your post. Every exit must be unlocked and clear.',
    Radio: 'Channel 1 is control. Channel 2 is first aid. Give your post first, then your message.',
    'Watch for':
      'Crowding on stairways, standing in gangways, pyrotechnics and anyone who looks unwell. Report each one, however small.',
  },
  {
    Evacuation:
      'On the coded announcement, go to your post and open your exit. Direct spectators to the assembly point in the north car park. Do not use the lifts.',
    'Lost children':
      'Stay with the child where you found them, with a second steward, and call control. Never give a child’s name over the radio.',
    'End of shift':
      'Stay on post until your captain releases you, then return your tabard and radio.',
  },
];
// Minutes after the shifts start, and the fraction of a zone's final count present by then.
const INGRESS_CURVE = [
  [5, 0.15],
  [12, 0.4],
  [20, 0.7],
  [30, 0.9],
  [40, 1],
];
const FINAL_OCCUPANCIES = [0.78, 0.93, 0.66, 1.04, 0.52, 0.71];

function renderBriefingPdf() {
  const document = new PdfDocument({ size: 'A5', margin: 40, autoFirstPage: false });
  for (const sections of BRIEFING_PAGES) {
    document.addPage().font('Helvetica-Bold').fontSize(22).fillColor('#14284B');
    document.text('Matchday stewards’ briefing');
    for (const [heading, text] of Object.entries(sections)) {
      document.moveDown().font('Helvetica-Bold').fontSize(16).text(heading);
      document.moveDown(0.3).font('Helvetica').fontSize(14).text(text, { lineGap: 3 });
    }
  }
  document.end();
  return buffer(document);
}

async function attachBriefingPdf(seed, event) {
  seed.briefingFile ??= await seed.admin.ok.uploadFile(await renderBriefingPdf(), {
    kind: 'briefing',
  });
  await seed.admin.ok.patch(`/events/${event.id}`, { briefingFileId: seed.briefingFile.id });
}

/** At a live event, two of each team's arrivals are left for a second briefing. */
async function recordBriefings(seed, { event, teams, shifts, timing }) {
  seed.setTime(toMillis(shifts[0].start) - 2 * MINUTE_MS);
  const { items: rows } = await seed.admin.ok.get(`/events/${event.id}/board`);
  for (const team of teams) {
    const attendeeIds = rows
      .filter((row) => row.teamId === team.id && row.checkInAt)
      .map((row) => row.userId)
      .slice(timing === 'live' ? 2 : 0);
    if (attendeeIds.length === 0) continue;
    const captain = await seed.getAgent(team.captainId);
    await captain.ok.postFieldWrite('/briefings', {
      eventId: event.id,
      teamIds: [team.id],
      attendeeIds,
    });
  }
}

async function recordHeadcounts(seed, { event, teams, shifts }) {
  for (const [index, zone] of seed.zones.slice(0, FINAL_OCCUPANCIES.length).entries()) {
    const captain = await seed.getAgent(teams[index % teams.length].captainId);
    for (const [minutes, fraction] of INGRESS_CURVE) {
      seed.setTime(toMillis(shifts[0].start) + (minutes + index) * MINUTE_MS);
      const count = Math.round(zone.capacity * FINAL_OCCUPANCIES[index] * fraction);
      await captain.ok.postFieldWrite('/headcounts', { eventId: event.id, zoneId: zone.id, count });
    }
  }
}

export async function seedEvent(seed, eventData) {
  await attachBriefingPdf(seed, eventData.event);
  if (eventData.timing === 'future' || eventData.shifts.length === 0) return;
  await recordBriefings(seed, eventData);
  await recordHeadcounts(seed, eventData);
}
