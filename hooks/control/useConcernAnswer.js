import { useState } from 'react';
import { CONCERN_TRANSITIONS } from '../../rules/concerns';
import { concernNoteSchema } from '../../rules/schemas/concerns';
import { createEnumField } from '../../rules/schemas/fields';
import { useSchemaForm } from '../common/useSchemaForm';
import { useSubmitAction } from '../data/useSubmitAction';

const answerSchema = concernNoteSchema.shape({
  transition: createEnumField(['acknowledge', 'resolve']),
});

/** Control's note on `concern`. `submitAnswer` takes "acknowledge" or "resolve". */
export function useConcernAnswer(concern) {
  const submitAction = useSubmitAction();
  const [lastTransition, setLastTransition] = useState(null);

  async function answerConcern({ transition, note }) {
    const successMessage = `Concern ${CONCERN_TRANSITIONS[transition].to}`;
    const summary = { title: `${successMessage}: ${concern.category}`, detail: note };
    const payload = { concernId: concern.id, transition, note };
    await submitAction('answerConcern', payload, { summary, successMessage });
  }

  const form = useSchemaForm({
    schema: answerSchema,
    initialValues: { note: '' },
    draftKey: `concernNote.${concern.id}`,
    onSubmit: answerConcern,
  });

  function submitAnswer(transition) {
    if (form.isSubmitting) return;
    setLastTransition(transition);
    form.submitWithChanges({ transition });
  }

  return { form, submitAnswer, runningTransition: form.isSubmitting ? lastTransition : null };
}
