import { deriveAttendance, STATUS_LABELS } from '../../rules/attendance';
import { createCorrectionFormSchema } from '../../rules/schemas/board';
import { validateSchema } from '../../rules/schemas/validate';
import { getLondonDate, getLondonTime, toInstant } from '../../rules/time';
import { formatAttendanceTimes } from '../../utils/shifts';
import { joinParts } from '../../utils/text';
import { useNow } from '../common/useNow';
import { useSchemaForm } from '../common/useSchemaForm';
import { useSubmitAction } from '../data/useSubmitAction';

function buildInitialValues(row, entry) {
  if (entry) {
    const { status } = deriveAttendance([entry]);
    return {
      action: status,
      date: getLondonDate(entry.occurredAt),
      time: getLondonTime(entry.occurredAt),
      reason: '',
    };
  }
  // The time is blank, so that a booked time cannot be saved by accident as an observed one.
  const [action, instant] = row.status === 'arrived' ? ['left', row.end] : ['arrived', row.start];
  return { action, date: getLondonDate(instant), time: '', reason: '' };
}

function describeOutcome(row, correction) {
  const attendance = deriveAttendance([...row.entries, { id: 'preview', ...correction }]);
  return joinParts(
    STATUS_LABELS[attendance.status],
    formatAttendanceTimes({ ...row, ...attendance }),
  );
}

/** `outcome` describes the row as it will be once saved, or is null until the time is valid. */
export function useCorrectionForm({ row, entry, onSaved }) {
  const submitAction = useSubmitAction();
  const schema = createCorrectionFormSchema(row, useNow());
  const initialValues = buildInitialValues(row, entry);

  const buildCorrection = ({ action, date, time, reason }) => ({
    shiftId: row.shiftId,
    userId: row.userId,
    voidedEntryId: entry?.id,
    action,
    reason,
    ...(action !== 'undo' && { occurredAt: toInstant(date, time) }),
  });

  async function saveCorrection(values) {
    await submitAction('correctAttendance', buildCorrection(values), {
      summary: { title: `Correction: ${row.name}`, detail: joinParts(values.time, values.reason) },
      successMessage: 'Correction saved',
    });
    onSaved();
  }

  const form = useSchemaForm({ schema, initialValues, onSubmit: saveCorrection });
  const { value: validValues } = validateSchema(schema.omit(['reason']), form.values);
  return {
    form,
    initialAction: initialValues.action,
    outcome: validValues ? describeOutcome(row, buildCorrection(validValues)) : null,
  };
}
