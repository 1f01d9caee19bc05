import { randomUUID } from 'node:crypto';
import { toTemplateRow } from '../checklists/service.js';

const STARTER_CERTIFICATE_TYPES = [
  { name: 'SIA Door Supervisor', validityMonths: 36, allowOverride: true },
  { name: 'First Aid at Work', validityMonths: 36 },
  { name: 'Level 2 Spectator Safety', validityMonths: null },
];

export const STARTER_CHECKLIST_NAME = 'Pre-event check';

const STARTER_CHECKLIST_TEXTS = [
  'Exit doors and gates are unlocked and open freely',
  'Gangways, stairs and exit routes are clear',
  'Floors are dry, with nothing to trip over',
  'Seats, barriers and handrails are secure',
  'Lights work and exit signs can be seen',
  'Fire extinguishers and call points can be reached',
  'No rubbish that could burn or be thrown',
  'No unattended or suspicious items',
];

/** Inserts the editable certificate types and checklist that a new organisation starts with. */
export async function insertStarterRecords(db, orgId) {
  await db('certificate_types').insert(
    STARTER_CERTIFICATE_TYPES.map((type) => ({ id: randomUUID(), orgId, ...type })),
  );
  const items = STARTER_CHECKLIST_TEXTS.map((text) => ({ id: randomUUID(), text }));
  await db('checklist_templates').insert(
    toTemplateRow({ id: randomUUID(), orgId, name: STARTER_CHECKLIST_NAME, items }),
  );
}
