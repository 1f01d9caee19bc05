import { STARTER_CHECKLIST_NAME } from '../../../server/features/organisations/starters.js';

export async function seedOrganisation({ admin, posts }) {
  const { items } = await admin.ok.get('/checklist-templates');
  const checklistTemplateId = items.find(({ name }) => name === STARTER_CHECKLIST_NAME).id;
  for (const post of posts) await admin.ok.patch(`/posts/${post.id}`, { checklistTemplateId });
}
