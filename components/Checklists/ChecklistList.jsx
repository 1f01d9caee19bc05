import { ENTITY_TYPES } from '../../constants/entityTypes';
import { useChecklistRecords, useVenueRecords } from '../../hooks/control/useSetupRecords';
import { formatCount, joinParts } from '../../utils/text';
import { listVenuePosts } from '../../utils/venues';
import { RecordList } from '../Setup';

export function ChecklistList({ onOpen }) {
  const checklists = useChecklistRecords();
  const posts = useVenueRecords().activeRecords.flatMap(listVenuePosts);

  function describeChecklist({ id, items }) {
    const postCount = posts.filter((post) => post.checklistTemplateId === id).length;
    const usage =
      postCount > 0 ? `Used at ${formatCount(postCount, 'post')}` : 'Not used at any post';
    return joinParts(formatCount(items.length, 'item'), usage);
  }

  return (
    <RecordList
      list={checklists}
      entityType={ENTITY_TYPES.checklist}
      icon="checkbox-outline"
      emptyTitle="No checklists yet"
      emptyMessage="Add the checks that a steward makes at a post before the gates open."
      describeRecord={describeChecklist}
      onOpen={onOpen}
    />
  );
}
