import { useState } from 'react';
import { useRecordUpdate } from '../../hooks/control/useRecordUpdate';
import { Button, Column, FieldFrame, ListItem, Notice, Panel } from '../common';

/** Renders nothing for a `record` that is unsaved or already archived. */
export function ArchiveButton({ entityType, record, hint, onArchived }) {
  const update = useRecordUpdate(entityType, record, () => onArchived());
  const { entityLabel } = entityType;
  if (!record.id || record.archived) return null;
  return (
    <FieldFrame hint={hint ?? 'Past records keep it, and you can restore it at any time.'}>
      <Notice tone="danger" message={update.error?.message} />
      <Button
        label={`Archive ${entityLabel.toLowerCase()}`}
        icon="archive-outline"
        tone="caution"
        isBusy={update.isRunning}
        onPress={() => update.runTask({ archived: true }, `${entityLabel} archived`)}
      />
    </FieldFrame>
  );
}

function RestoreButton({ entityType, record, tone }) {
  const update = useRecordUpdate(entityType, record);
  return (
    <FieldFrame error={update.error?.message}>
      <Button
        label="Restore"
        aria-label={`Restore ${record.name ?? record.label}`}
        tone={tone}
        size="small"
        isBusy={update.isRunning}
        onPress={() => update.runTask({ archived: false }, `${entityType.entityLabel} restored`)}
      />
    </FieldFrame>
  );
}

export function ArchivedNotice({ entityType, record }) {
  if (!record.archived) return null;
  return (
    <Notice
      icon="archive-outline"
      title={`This ${entityType.entityLabel.toLowerCase()} is archived`}
    >
      <Column align="flex-start">
        <RestoreButton entityType={entityType} record={record} />
      </Column>
    </Notice>
  );
}

/** A collapsed list of `items` from listArchivedItems, each with a Restore button. */
export function ArchivedItems({ items }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;
  return (
    <Column gap="sm">
      <Button
        label={`Archived (${items.length})`}
        aria-expanded={isExpanded}
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        tone="neutral"
        isPlain
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Panel isList>
          {items.map(({ entityType, record }) => (
            <ListItem
              key={record.id}
              icon="archive-outline"
              tone="neutral"
              title={record.name ?? record.label}
              subtitle={entityType.entityLabel}
              trailing={<RestoreButton entityType={entityType} record={record} tone="brand" />}
            />
          ))}
        </Panel>
      )}
    </Column>
  );
}
