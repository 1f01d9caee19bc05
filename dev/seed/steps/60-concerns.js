import sharp from 'sharp';
import { isUnresolved } from '../../../rules/concerns.js';
import { MINUTE_MS, toMillis } from '../../../rules/time.js';
import { TEST_LOGINS } from '../users.js';

const POSITION = { lat: 52.48624, lng: -1.89041 };
const ISSUE_NOTES = ['A stack of crates has been left here.', 'Needs maintenance before we open.'];

// `minute` is relative to the shift start. Each of `steps` is [transition, note].
const CONCERNS = [
  {
    minute: -8,
    category: 'Hazard or damage',
    description: 'Drink spilled on the steps. Two people have slipped already.',
    isByTestSteward: true,
    steps: [
      ['acknowledge', 'Cleaners are on their way.'],
      ['resolve', 'Mopped, and a wet-floor sign is out. Thank you.'],
    ],
  },
  {
    minute: 6,
    category: 'Suspicious item',
    description: 'Black rucksack under a seat in row F, nobody with it.',
    steps: [['withdraw']],
  },
  {
    minute: 18,
    category: 'Crowding',
    description: 'The queue is backing up into the road. One turnstile is not turning.',
    source: 'radio',
    callerName: 'Bravo 2',
    steps: [['acknowledge', 'Opening the relief gate and sending two more stewards.']],
  },
  {
    minute: 29,
    category: 'Blocked exit',
    description: 'Two catering bins have been parked across the exit doors.',
    hasPhoto: true,
    steps: [],
  },
  {
    minute: 42,
    category: 'Medical',
    description: 'Man in his sixties with chest pain. He is conscious and sitting down.',
    urgent: true,
    steps: [],
  },
];

const buildBinSvg = (x, colour) => `
  <g transform="translate(${x} 500)">
    <path d="M10 40h230l-22 290H32z" fill="${colour}"/>
    <rect width="250" height="44" rx="12" fill="#22262B"/>
    <circle cx="55" cy="335" r="24" fill="#16181B"/><circle cx="195" cy="335" r="24" fill="#16181B"/>
  </g>`;

function renderBlockedExit() {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
      <rect width="1200" height="900" fill="#C9C6BE"/><rect y="760" width="1200" height="140" fill="#77787B"/>
      <rect x="330" y="220" width="540" height="540" fill="#8C2F2F" stroke="#4A4A4F" stroke-width="16"/>
      <path d="M600 220v540M370 460h190M640 460h190" stroke="#D9DADD" stroke-width="12"/>
      <rect x="490" y="100" width="220" height="84" rx="8" fill="#0A7C3E"/>
      <text x="600" y="162" text-anchor="middle" font-family="sans-serif" font-size="56" fill="#FFFFFF">EXIT</text>
      ${buildBinSvg(340, '#2F6B46')}${buildBinSvg(620, '#2C4F86')}
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

async function seedConcern(seed, event, shift, template) {
  const { minute, steps, hasPhoto, ...fields } = template;
  const post = seed.posts.find(({ id }) => id === shift.postId);
  const reporter = fields.source === 'radio' ? seed.admin : await seed.getAgent(shift.userId);
  const reportedMs = toMillis(shift.start) + minute * MINUTE_MS;

  seed.setTime(reportedMs);
  const photo = hasPhoto ? await reporter.ok.uploadFile(await renderBlockedExit()) : null;
  const concern = await reporter.ok.postFieldWrite('/concerns', {
    ...fields,
    ...(fields.source !== 'radio' && POSITION),
    eventId: event.id,
    floorId: post.floorId,
    x: Math.min(1, post.x + 0.04),
    y: Math.min(1, post.y + 0.05),
    photoFileId: photo?.id,
  });

  for (const [index, [transition, note]] of steps.entries()) {
    seed.setTime(reportedMs + (index * 6 + 2) * MINUTE_MS);
    const agent = transition === 'withdraw' ? reporter : seed.admin;
    await agent.ok.postFieldWrite(`/concerns/${concern.id}/${transition}`, { note });
  }
}

async function seedPreChecks(seed, shifts, skippedPostIds) {
  const { items: templates } = await seed.admin.ok.get('/checklist-templates');
  for (const [postIndex, post] of seed.posts.entries()) {
    const shift = shifts.findLast(({ postId }) => postId === post.id);
    const template = templates.find(({ id }) => id === post.checklistTemplateId);
    if (!shift || !template || skippedPostIds.includes(post.id)) continue;

    const issueNote = postIndex % 7 === 2 && ISSUE_NOTES[postIndex % ISSUE_NOTES.length];
    const results = template.items.map(({ id: itemId, text }, itemIndex) =>
      issueNote && itemIndex === 0
        ? { itemId, text, result: 'Issue', note: issueNote }
        : { itemId, text, result: 'OK' },
    );
    seed.setTime(toMillis(shift.start) + ((postIndex % 9) - 3) * MINUTE_MS);
    const agent = await seed.getAgent(shift.userId);
    const body = { shiftId: shift.id, postId: post.id, results, ...POSITION };
    await agent.ok.postFieldWrite('/pre-checks', body);
  }
}

async function resolveConcerns(seed, event) {
  const { items } = await seed.admin.ok.get(`/events/${event.id}/concerns`);
  for (const concern of items.filter(isUnresolved)) {
    seed.setTime(toMillis(concern.createdAt) + 11 * MINUTE_MS);
    const note = 'Dealt with, and confirmed by the captain.';
    await seed.admin.ok.post(`/concerns/${concern.id}/resolve`, { note });
  }
}

export async function seedEvent(seed, { event, shifts, timing }) {
  if (timing === 'future') return;
  const { items: boardRows } = await seed.admin.ok.get(`/events/${event.id}/board`);
  const attendedShifts = shifts.filter(({ id }) =>
    boardRows.some((row) => row.shiftId === id && row.checkInAt),
  );
  if (attendedShifts.length === 0) return;
  const testSteward = seed.users.find(({ email }) => email === TEST_LOGINS.steward);
  const testShift = shifts.find(({ userId }) => userId === testSteward?.id);

  // At the live event, the test steward's post and two others are left unchecked.
  const uncheckedPostIds = [testShift?.postId, ...seed.posts.slice(-2).map(({ id }) => id)];
  await seedPreChecks(seed, attendedShifts, timing === 'live' ? uncheckedPostIds : []);

  for (const [index, { isByTestSteward, ...template }] of CONCERNS.entries()) {
    const otherShift = attendedShifts[(index * 11 + 3) % attendedShifts.length];
    await seedConcern(seed, event, (isByTestSteward && testShift) || otherShift, template);
  }
  if (timing === 'past') await resolveConcerns(seed, event);
}
