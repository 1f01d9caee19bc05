/** The body of POST /concerns for a createEventFixture. The pin is at its `post`. */
export const buildConcernInput = ({ event, floor, post }, overrides) => ({
  eventId: event.id,
  category: 'Blocked exit',
  description: 'Bins across the exit',
  floorId: floor.id,
  x: post.x,
  y: post.y,
  ...overrides,
});

/** Reports a concern as the fixture's steward. */
export const reportConcern = (fixture, overrides) =>
  fixture.steward.ok.postFieldWrite('/concerns', buildConcernInput(fixture, overrides));

/** Gives the fixture's `post` a checklist with one item per entry of `itemTexts`. */
export async function assignChecklist({ admin, post }, itemTexts) {
  const items = itemTexts.map((text, index) => ({ id: `item-${index}`, text }));
  const template = await admin.ok.post('/checklist-templates', { name: 'Exit gate', items });
  await admin.ok.patch(`/posts/${post.id}`, { checklistTemplateId: template.id });
  return template;
}
