import { EmptyMessage, ListItem, PanelSegment, QueryBoundary, VirtualList } from '../common';
import { PagedArchivedList } from './ArchivedLists';

/** `list` comes from a hook in useSetupRecords.js. Archived records are collapsed at the end. */
export function RecordList({
  list,
  entityType,
  icon,
  emptyTitle,
  emptyMessage,
  describeRecord,
  renderTrailing,
  onOpen,
}) {
  const { query, activeRecords, archive } = list;

  const renderItem = ({ item, index }) => (
    <PanelSegment isFirst={index === 0} isLast={index === activeRecords.length - 1}>
      <ListItem
        icon={icon}
        title={item.name}
        subtitle={describeRecord(item)}
        trailing={renderTrailing?.(item)}
        onPress={() => onOpen(item)}
      />
    </PanelSegment>
  );

  return (
    <QueryBoundary query={query}>
      {() => (
        <VirtualList
          data={activeRecords}
          renderItem={renderItem}
          empty={<EmptyMessage icon={icon} title={emptyTitle} message={emptyMessage} />}
          footer={<PagedArchivedList archive={archive} entityType={entityType} />}
        />
      )}
    </QueryBoundary>
  );
}
