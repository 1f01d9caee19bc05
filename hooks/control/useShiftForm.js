import { randomUUID } from 'expo-crypto';
import { shiftFormSchema } from '../../rules/schemas/rota';
import { buildInterval } from '../../rules/time';
import { useSchemaForm } from '../common/useSchemaForm';
import { useSubmitAction } from '../data/useSubmitAction';

export function useShiftForm({ event, onSaved }) {
  const submitAction = useSubmitAction();

  async function saveShift({ date, startTime, endTime, ...assignment }) {
    const shift = { id: randomUUID(), ...assignment, ...buildInterval(date, startTime, endTime) };
    await submitAction(
      'saveRota',
      { eventId: event.id, shifts: [shift] },
      { summary: { title: `Rota: ${event.name}` }, successMessage: 'Rota saved' },
    );
    onSaved();
  }

  const teamId = event.teams[0]?.id ?? null;
  const initialValues = {
    postId: null,
    teamId,
    userId: null,
    date: event.date,
    startTime: '',
    endTime: '',
  };
  return useSchemaForm({ schema: shiftFormSchema, initialValues, onSubmit: saveShift });
}
