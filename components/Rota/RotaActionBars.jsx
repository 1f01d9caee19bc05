import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useNow } from '../../hooks/common/useNow';
import { buildSwapChanges } from '../../utils/rotaSwap';
import { formatCount } from '../../utils/text';
import { Button, IconButton, Panel, Row, StyledText } from '../common';

/** `summary` and `children` share a line where there is room. */
function ActionBar({ summary, children }) {
  return (
    <Panel style={styles.bar}>
      <Row gap="xs" style={styles.summary}>
        {summary}
      </Row>
      <Row gap="sm" wraps style={styles.actions}>
        {children}
      </Row>
    </Panel>
  );
}

function BarButton(props) {
  return <Button tone="brand" size="small" style={styles.button} {...props} />;
}

/** The Button props of each action that applies to the selected `rows`. */
function listSelectionActions(rows, now, onStage, onOpenSheet) {
  const [first, second] = rows;
  const stageForAll = (fields) => onStage(rows.map(({ id }) => ({ id, ...fields })));
  const slotNoun = rows.length === 1 ? 'slot' : 'slots';

  if (rows.every((row) => row.cancelled)) {
    return [{ label: `Keep ${slotNoun}`, onPress: () => stageForAll({ cancelled: false }) }];
  }
  const canSwap =
    rows.length === 2 && first.userId !== second.userId && !first.cancelled && !second.cancelled;
  return [
    rows.length === 1 && {
      label: first.userId ? 'Reassign' : 'Assign',
      onPress: () => onOpenSheet({ name: 'assign', row: first }),
    },
    canSwap && { label: 'Swap', onPress: () => onStage(buildSwapChanges(rows, now)) },
    { label: 'Move', onPress: () => onOpenSheet({ name: 'move', rows }) },
    { label: 'Change times', onPress: () => onOpenSheet({ name: 'retime', rows }) },
    rows.some((row) => row.userId) && {
      label: 'Unassign',
      onPress: () => stageForAll({ userId: null }),
    },
    {
      label: `Cancel ${slotNoun}`,
      tone: 'danger',
      onPress: () => stageForAll({ cancelled: true }),
    },
  ].filter(Boolean);
}

export function SelectionBar({ list, onStage, onOpenSheet }) {
  const { selectedRows, selectAllRows, clearSelection } = list;
  const now = useNow();
  const summary = (
    <>
      <IconButton label="Clear selection" icon="close" onPress={clearSelection} />
      <StyledText aria-live="polite" variant="bodyStrong" isNumeric>
        {formatCount(selectedRows.length, 'slot')} selected
      </StyledText>
      <Button label="Select all" tone="info" size="small" isPlain onPress={selectAllRows} />
    </>
  );
  return (
    <ActionBar summary={summary}>
      {listSelectionActions(selectedRows, now, onStage, onOpenSheet).map((action) => (
        <BarButton key={action.label} {...action} />
      ))}
    </ActionBar>
  );
}

export function SaveBar({ rota, editor, onOpenSheet }) {
  const stagedRows = rota.rows.filter((row) => row.isStaged);
  if (stagedRows.length === 0) return null;
  const summary = (
    <>
      <IconButton
        label="Undo"
        icon="arrow-undo-outline"
        disabled={!editor.canUndo}
        onPress={editor.undoEdit}
      />
      <StyledText aria-live="polite" variant="bodyStrong" isNumeric>
        {formatCount(stagedRows.length, 'unsaved change')}
      </StyledText>
    </>
  );
  return (
    <ActionBar summary={summary}>
      <BarButton
        label="Discard"
        onPress={() => onOpenSheet({ name: 'discard', rows: stagedRows })}
      />
      <BarButton
        label="Review and save"
        tone="primary"
        onPress={() => onOpenSheet({ name: 'save' })}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: GAP.xs,
    marginVertical: GAP.sm,
    padding: GAP.sm,
  },
  summary: { flexGrow: 100, flexShrink: 1 },
  actions: { flexGrow: 1, flexShrink: 1 },
  button: { flexGrow: 1 },
});
