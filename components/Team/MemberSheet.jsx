import { useTeamMember } from '../../hooks/captain/useTeamMember';
import { formatInterval } from '../../rules/time';
import { getRowStatus } from '../../utils/board';
import { dialPhoneNumber } from '../../utils/phone';
import { canMarkArrived } from '../../utils/teams';
import { joinParts } from '../../utils/text';
import { formatTabardNumber } from '../../utils/users';
import { Button, Column, FormSheet, Notice, Portrait, Row } from '../common';
import { EntryHistory } from '../LiveBoard';
import { AttendanceChip, LicenceChip } from '../Status';
import { DepartureFields } from './DepartureFields';

const SUBMIT_LABELS = { stood_down: 'Mark stood down', left: 'Mark left' };

export function MemberSheet({ row, now, absence, onMarkArrived, onClose }) {
  const { form, undoableEntry, errorMessage, undoLatestMark } = useTeamMember(row, onClose);

  function markArrived() {
    onClose();
    onMarkArrived(row);
  }

  const renderUndoButton = (entry) =>
    entry === undoableEntry && (
      <Button label="Undo" size="small" tone="brand" onPress={undoLatestMark} />
    );

  return (
    <FormSheet
      title={row.name}
      subtitle={joinParts(row.postName, formatInterval(row), formatTabardNumber(row))}
      form={form}
      submitLabel={SUBMIT_LABELS[form.values.action]}
      onClose={onClose}
    >
      <Row>
        <Portrait name={row.name} photoUrl={row.photoUrl} size={64} />
        <Column flex={1} gap="xs" align="flex-start">
          <AttendanceChip status={getRowStatus(row, now)} />
          <LicenceChip state={row.licenceState} />
        </Column>
        {Boolean(row.phone) && (
          <Button
            label="Call"
            aria-label={`Call ${row.phone}`}
            icon="call"
            tone="brand"
            onPress={() => dialPhoneNumber(row.phone)}
          />
        )}
      </Row>
      <Notice tone="danger" message={errorMessage} />
      {absence && <Notice tone="caution" title="Can’t make it" message={absence.reason} />}
      {canMarkArrived(row) && (
        <Button label="Mark arrived" icon="checkmark" tone="good" onPress={markArrived} />
      )}
      <EntryHistory row={row} renderAction={renderUndoButton} />
      <DepartureFields form={form} />
    </FormSheet>
  );
}
