import { StyleSheet } from 'react-native';
import { ACTION_LABELS, sortEntries, STATUS_LABELS } from '../../rules/attendance';
import { formatTimeRelativeTo } from '../../rules/time';
import { describeSource, getEntryWarnings } from '../../utils/board';
import { joinParts } from '../../utils/text';
import { Chip, ListItem, Panel, Row, StyledText } from '../common';

function getEntryLabel({ action, flags }) {
  if (!flags.includes('correction')) return ACTION_LABELS[action];
  return action === 'undo' ? 'Entry struck out' : STATUS_LABELS[action];
}

function HistoryItem({ entry, row, renderAction }) {
  const formatTime = (instant) => formatTimeRelativeTo(instant, row.start);
  const summary = `${getEntryLabel(entry)} ${formatTime(entry.occurredAt)}`;
  const replacement = row.entries.find(({ voidedEntryId }) => voidedEntryId === entry.id);
  const enteredAt = entry.flags.includes('correction') && entry.receivedAt;
  const isEffective = !replacement && entry.action !== 'undo';

  return (
    <ListItem
      title={
        <StyledText variant="bodyStrong" style={replacement && styles.voided}>
          {summary}
        </StyledText>
      }
      subtitle={joinParts(describeSource(entry), enteredAt && formatTime(enteredAt))}
      trailing={isEffective && renderAction?.(entry, summary)}
    >
      {Boolean(entry.reason) && <StyledText variant="support">{entry.reason}</StyledText>}
      <Row gap="xs" wraps>
        {replacement && <Chip label={replacement.action === 'undo' ? 'Undone' : 'Replaced'} />}
        {entry.isPending && <Chip label="Not sent yet" tone="info" />}
        {getEntryWarnings(entry).map((warning) => (
          <Chip key={warning} label={warning} tone="caution" />
        ))}
      </Row>
    </ListItem>
  );
}

/**
 * Every attendance entry of a board `row`, including voided ones. `renderAction(entry, summary)`
 * may return a button for each entry that is in effect.
 */
export function EntryHistory({ row, renderAction }) {
  if (row.entries.length === 0) return <StyledText color="second">No times recorded.</StyledText>;
  return (
    <Panel isList>
      {sortEntries(row.entries).map((entry) => (
        <HistoryItem key={entry.id} entry={entry} row={row} renderAction={renderAction} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ voided: { textDecorationLine: 'line-through' } });
