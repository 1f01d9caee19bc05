import { availabilitySchema } from '../../rules/schemas/availability';
import { getLondonTime } from '../../rules/time';
import { playSuccessHaptic } from '../../services/device/haptics';
import { ANSWER_CHIPS, formatAnswerTimes } from '../../utils/availability';
import { joinParts } from '../../utils/text';
import { useSchemaForm } from '../common/useSchemaForm';
import { useSubmitAction } from '../data/useSubmitAction';

/** Returns `saveAnswer(event, { state, from, to, note })`. `event` is an item of myAvailabilityQuery. */
export function useSaveAnswer() {
  const submitAction = useSubmitAction();

  return async function saveAnswer({ eventId, eventName, date }, answer) {
    const summary = {
      title: `Availability for ${eventName}`,
      detail: joinParts(ANSWER_CHIPS[answer.state].label, formatAnswerTimes(answer), answer.note),
    };
    const options = { summary, successMessage: 'Availability saved' };
    await submitAction('saveAvailability', { ...answer, eventId, date }, options);
    playSuccessHaptic();
  };
}

export function useAnswerForm(event, onSaved) {
  const saveAnswer = useSaveAnswer();
  const { eventId, state, from, to, note, start, end } = event;
  return useSchemaForm({
    schema: availabilitySchema,
    initialValues: {
      eventId,
      state,
      note,
      from: from ?? (start && getLondonTime(start)),
      to: to ?? (end && getLondonTime(end)),
    },
    async onSubmit(answer) {
      await saveAnswer(event, answer);
      onSaved();
    },
  });
}
