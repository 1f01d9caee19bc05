import { useRecordUpdate } from '../../hooks/control/useRecordUpdate';
import { Button, Column, FieldFrame, Notice } from '../common';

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

export function RestoreButton({ entityType, record, tone }) {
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
