import { TEST_LOGINS } from '../users.js';

/** Returns null for a user who has not answered. */
function buildAnswer(user, index, isBooked) {
  if (isBooked) return { state: 'available' };
  // The test steward is left with an event to answer.
  if (user.email === TEST_LOGINS.steward || index % 14 === 5) return null;
  if (index % 19 === 3) return { state: 'unavailable', note: 'Away that weekend' };
  if (index % 17 === 7) {
    return { state: 'partial', from: '14:00', to: '18:00', note: 'At work until 13:30' };
  }
  return { state: 'available' };
}

export async function seedEvent(seed, { event, shifts, timing }) {
  if (timing !== 'future') {
    await seed.admin.ok.patch(`/events/${event.id}`, { rotaLocked: true });
    return;
  }

  const bookedUserIds = new Set(shifts.map((shift) => shift.userId));
  const staff = seed.users.filter((user) => user.role !== 'admin');
  for (const [index, user] of staff.entries()) {
    const answer = buildAnswer(user, index, bookedUserIds.has(user.id));
    const agent = await seed.getAgent(user.id);
    if (answer) await agent.ok.postFieldWrite('/availability', { eventId: event.id, ...answer });
  }
}
