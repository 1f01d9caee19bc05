import { ACTION_LABELS, FLAG_LABELS } from '../../rules/attendance';
import { formatTimeRelativeTo } from '../../rules/time';
import { getEntryWarnings } from '../../utils/board';
import { joinParts } from '../../utils/text';
import { Button, Chip, ListItem, Panel } from '../common';

const describeEntrySource = (entry) =>
  joinParts(
    `By ${entry.actorName}`,
    entry.flags.includes('scanned') && FLAG_LABELS.scanned,
    entry.reason,
    ...getEntryWarnings(entry),
    entry.isPending && 'Not sent yet',
  );

export function MemberHistory({ entries, now, onUndo }) {
  function renderTrailing(entry) {
    if (entry.isUndoable) return <Button label="Undo" size="small" tone="brand" onPress={onUndo} />;
    return entry.isVoided && <Chip label="Doesn’t count" />;
  }

  return (
    <Panel isList>
      {entries.map((entry) => (
        <ListItem
          key={entry.id}
          title={`${ACTION_LABELS[entry.action]} ${formatTimeRelativeTo(entry.occurredAt, now)}`}
          subtitle={describeEntrySource(entry)}
          trailing={renderTrailing(entry)}
        />
      ))}
    </Panel>
  );
}
