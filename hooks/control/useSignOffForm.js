import { toRecordedItem } from '../../rules/readiness';
import { createSignOffFormSchema } from '../../rules/schemas/board';
import { useSchemaForm } from '../common/useSchemaForm';
import { useSubmitAction } from '../data/useSubmitAction';

export function useSignOffForm({ event, items, onSaved }) {
  const submitAction = useSubmitAction();

  async function saveSignOff({ reason }) {
    await submitAction(
      'signOff',
      { eventId: event.id, reason, outstanding: items.map(toRecordedItem) },
      {
        summary: { title: `Sign-off: ${event.name}`, detail: reason },
        successMessage: 'Signed off',
      },
    );
    onSaved();
  }

  return useSchemaForm({
    schema: createSignOffFormSchema(items.length > 0),
    initialValues: { reason: '' },
    onSubmit: saveSignOff,
  });
}
