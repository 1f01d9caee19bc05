import { useUpcomingAbsences } from '../../hooks/control/useUpcomingAbsences';
import { groupBy } from '../../rules/collections';
import { formatDate } from '../../rules/time';
import { describeSlot } from '../../utils/rotaRows';
import { formatCount, joinParts } from '../../utils/text';
import { Button, ListItem, Notice, Panel, Row, StyledText } from '../common';

function RefusedSaveNotice({ editor: { refusedSave, restoreRefusedSave } }) {
  return (
    <Notice tone="danger" title="Your last save was refused" message={refusedSave.error.message}>
      <Row>
        <Button label="Bring my changes back" size="small" onPress={restoreRefusedSave} />
      </Row>
    </Notice>
  );
}

function AbsenceItem({ row, rota, onOpenSheet }) {
  const replaceButton = (
    <Button
      label="Replace"
      aria-label={`Replace ${row.name}`}
      size="small"
      onPress={() => onOpenSheet({ name: 'replace', row })}
    />
  );
  return (
    <ListItem
      icon="hand-left-outline"
      tone="danger"
      title={`${row.name} can’t make it`}
      subtitle={describeSlot(row, rota)}
      trailing={!row.isPending && replaceButton}
    >
      <StyledText variant="support">{row.absence.reason}</StyledText>
    </ListItem>
  );
}

/** What needs control's action: a refused save, absences and unseen changes. */
export function RotaNotices({ rotaState, selection, onOpenSheet }) {
  const { rota, editor, unseenRecipients } = rotaState;
  const absencesByEvent = groupBy(useUpcomingAbsences(), (absence) => absence.eventId);
  const absentRows = rota.rows.filter((row) => row.absence && !row.hasEnded);
  const otherEvents = selection.events.filter(
    ({ id }) => id !== rota.event.id && absencesByEvent.has(id),
  );
  const unseenCount = unseenRecipients.length;

  return (
    <>
      {editor.refusedSave && <RefusedSaveNotice editor={editor} />}
      {absentRows.length + otherEvents.length + unseenCount > 0 && (
        <Panel isList>
          {absentRows.map((row) => (
            <AbsenceItem key={row.id} row={row} rota={rota} onOpenSheet={onOpenSheet} />
          ))}
          {otherEvents.map(({ id, name, date }) => (
            <ListItem
              key={id}
              icon="hand-left-outline"
              tone="caution"
              title={`${formatCount(absencesByEvent.get(id).length, 'person', 'people')} to replace at another event`}
              subtitle={joinParts(name, formatDate(date))}
              onPress={() => selection.selectEvent(id)}
            />
          ))}
          {unseenCount > 0 && (
            <ListItem
              icon="eye-off-outline"
              tone="caution"
              title={`${formatCount(unseenCount, 'person hasn’t', 'people haven’t')} seen a change`}
              onPress={() => onOpenSheet({ name: 'unseen' })}
            />
          )}
        </Panel>
      )}
    </>
  );
}
