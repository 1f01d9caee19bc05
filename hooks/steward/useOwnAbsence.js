import { absenceSchema } from '../../rules/schemas/absences';
import { myAbsencesQuery } from '../../services/api/absences';
import { formatShiftTimes } from '../../rules/shiftText';
import { hasShiftEnded } from '../../utils/shifts';
import { joinParts } from '../../utils/text';
import { useAsyncTask } from '../common/useAsyncTask';
import { useNow } from '../common/useNow';
import { useSchemaForm } from '../common/useSchemaForm';
import { combineQueries, useServerQuery } from '../data/useServerQuery';
import { useSubmitAction } from '../data/useSubmitAction';
import { useOwnShift } from './useOwnShift';

/** Also runs as background work, so that the list is stored for offline use. */
export const useOwnAbsencesQuery = () => useServerQuery(myAbsencesQuery);

/** Returns `findAbsence(shiftId)`. */
export function useFindOwnAbsence() {
  const { data } = useOwnAbsencesQuery();
  return (shiftId) => data?.items.find((absence) => absence.shiftId === shiftId);
}

export function useOwnAbsence(shiftId) {
  const submitAction = useSubmitAction();
  const now = useNow();
  const { query: shiftQuery, shift } = useOwnShift(shiftId);
  const absencesResult = useOwnAbsencesQuery();
  const findAbsence = useFindOwnAbsence();
  const absence = findAbsence(shiftId);

  const buildOptions = (title, reason) => ({
    summary: { title, detail: joinParts(shift.eventName, formatShiftTimes(shift), reason) },
  });
  const form = useSchemaForm({
    schema: absenceSchema,
    initialValues: { shiftId, reason: '' },
    draftKey: `absence.${shiftId}`,
    onSubmit: (values) =>
      submitAction('reportAbsence', values, buildOptions('I can’t make it', values.reason)),
  });
  const withdrawal = useAsyncTask(() => {
    const payload = { shiftId, absenceId: absence.id };
    return submitAction('withdrawAbsence', payload, buildOptions('I can make it after all'));
  });

  return {
    query: combineQueries(shiftQuery, absencesResult),
    shift,
    hasEnded: Boolean(shift) && hasShiftEnded(shift, now),
    absence,
    form,
    withdrawal,
  };
}
