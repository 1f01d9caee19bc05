import { STATUS_LABELS } from '../../rules/attendance';
import { attendanceSchema } from '../../rules/schemas/attendance';
import { findUndoableEntry } from '../../utils/teams';
import { useAsyncTask } from '../common/useAsyncTask';
import { useSchemaForm } from '../common/useSchemaForm';
import { useAttendanceMarks } from './useAttendanceMarks';

export function useTeamMember(row, onRecorded) {
  const { markRows, undoMarks } = useAttendanceMarks();
  const undoableEntry = findUndoableEntry(row);

  async function recordDeparture(fields) {
    const message = `${row.name} ${STATUS_LABELS[fields.action].toLowerCase()}`;
    await markRows([row], fields, { message });
    onRecorded();
  }

  const form = useSchemaForm({
    schema: attendanceSchema.pick(['action', 'reason']),
    initialValues: { action: row.checkInAt ? 'left' : 'stood_down', reason: '' },
    onSubmit: recordDeparture,
  });

  const undoing = useAsyncTask(async () => {
    await undoMarks([{ row, entryId: undoableEntry.id }]);
    if (undoableEntry.occurredAt === row.checkInAt) form.setValue('action', 'stood_down');
  });

  return {
    // Only a reason is worth confirming before it is discarded.
    form: { ...form, isDirty: form.values.reason !== '' },
    undoableEntry,
    undoLatestMark: undoing.runTask,
    errorMessage: undoing.error?.message,
  };
}
