import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useRotaSave } from '../../hooks/control/useRotaSave';
import { useIsOnline } from '../../hooks/data/useSyncStatus';
import { describeSlot, getAssigneeName } from '../../utils/rotaRows';
import { formatCount, joinParts } from '../../utils/text';
import { Button, ConfirmSheet, ListItem, Notice, Row, StyledText } from '../common';
import { GroupedListSheet } from './GroupedList';
import { WarningChips } from './WarningChips';

const describeVersion = (shift, rota) =>
  shift.cancelled
    ? 'Cancelled'
    : joinParts(
        getAssigneeName(shift, rota),
        describeSlot(shift, rota),
        rota.teamsById.get(shift.teamId)?.name,
      );

function VersionChoice({ rows, review, labelSuffix = '' }) {
  const choices = [
    [`Keep mine${labelSuffix}`, review.keepOwnEdits],
    [`Use theirs${labelSuffix}`, review.discardOwnEdits],
  ];
  return (
    <Row gap="sm" wraps style={styles.choices}>
      {choices.map(([label, resolveRows]) => (
        <Button
          key={label}
          label={label}
          tone="brand"
          size="small"
          onPress={() => resolveRows(rows)}
        />
      ))}
    </Row>
  );
}

const buildSections = (review, rota) => [
  {
    title: 'Changed by someone else',
    subtitle: 'Your other changes are kept.',
    records: review.staleRows,
    renderRecord: (row) => (
      <ListItem title={describeSlot(row.stored, rota)}>
        <StyledText variant="support">Theirs: {describeVersion(row.stored, rota)}</StyledText>
        <StyledText variant="support">Yours: {describeVersion(row, rota)}</StyledText>
        <VersionChoice rows={[row]} review={review} />
      </ListItem>
    ),
  },
  {
    title: `${formatCount(review.warningRows.length, 'shift')} to check`,
    records: review.warningRows,
    renderRecord: (row) => (
      <ListItem title={row.name} subtitle={describeSlot(row, rota)}>
        <WarningChips warnings={row.warnings} />
      </ListItem>
    ),
  },
  {
    title: `${formatCount(review.recipients.length, 'person', 'people')} will be told`,
    records: review.recipients,
    renderRecord: ({ name, lines }) => <ListItem title={name} subtitle={lines.join('\n')} />,
  },
];

function SaveFooter({ review, onClose }) {
  const { stagedRows, staleRows, blockingReason, errorMessage, isSaving, saveRota } = review;
  const isOnline = useIsOnline();
  if (stagedRows.length === 0) return <Button label="Done" size="large" onPress={onClose} />;
  return (
    <>
      {stagedRows.some((row) => row.isHandover) && (
        <Notice message="A shift that has started changes hands once this is sent. Anyone taken off must check out, and anyone put on must check in." />
      )}
      {!isOnline && (
        <Notice tone="caution" message="You are offline. Nobody is told until this syncs." />
      )}
      <Notice tone="danger" message={blockingReason ?? errorMessage} />
      {staleRows.length > 1 && (
        <VersionChoice rows={staleRows} review={review} labelSuffix=" for all" />
      )}
      <Button
        label="Save"
        size="large"
        disabled={Boolean(blockingReason)}
        isBusy={isSaving}
        onPress={saveRota}
      />
    </>
  );
}

export function SaveSheet({ rotaState, rota, onClose }) {
  const review = useRotaSave(rotaState, onClose);
  const changeCount = review.stagedRows.length;
  return (
    <GroupedListSheet
      title={changeCount > 0 ? `Save ${formatCount(changeCount, 'change')}?` : 'Nothing to save'}
      subtitle={rota.event.name}
      sections={buildSections(review, rota)}
      footer={<SaveFooter review={review} onClose={onClose} />}
      onClose={onClose}
    >
      {review.recipients.length === 0 && (
        <StyledText color="second">Nobody’s shift changes, so nobody will be told.</StyledText>
      )}
    </GroupedListSheet>
  );
}

export function DiscardSheet({ rotaState, rows, onClose }) {
  function discardEdits() {
    rotaState.editor.discardEdits(rows.map((row) => row.id));
    onClose();
  }

  return (
    <ConfirmSheet
      title={`Discard ${formatCount(rows.length, 'change')}?`}
      message="The rota goes back to how it was last saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      tone="danger"
      onConfirm={discardEdits}
      onCancel={onClose}
    />
  );
}

const styles = StyleSheet.create({ choices: { paddingTop: GAP.xs } });
