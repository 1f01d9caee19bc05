const EVENT_NAME = 'Aldermoor Town v Port Averley';

export async function seedEvent(seed, { event, shifts }) {
  if (event.name !== EVENT_NAME) return;
  const shift = shifts.findLast(({ userId }) => userId);
  const agent = await seed.getAgent(shift.userId);
  await agent.ok.postFieldWrite('/absences', {
    shiftId: shift.id,
    reason: 'I’ve been put on a late at work. Sorry.',
  });
}
