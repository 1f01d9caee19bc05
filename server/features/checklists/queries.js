import { prepareStatement } from '../../db/statements.js';

/** The archived templates of posts that are unarchived or have a shift that ends after `:since`. */
export const selectArchivedTemplatesInUse = prepareStatement(`
  select distinct t.id
  from checklist_templates t
  join post_locations p on p."orgId" = t."orgId" and p."checklistTemplateId" = t.id
  join venues v on v.id = p."venueId"
  where t."orgId" = :orgId and t.archived and (not (p.archived or v.archived)
    or p."postId" in (select "postId" from shifts where "orgId" = :orgId and "end" > :since))`);
