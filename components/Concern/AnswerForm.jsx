import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { useConcernAnswer } from '../../hooks/control/useConcernAnswer';
import { isTransitionAllowed, isUnresolved } from '../../rules/concerns';
import { Button, Column, Notice, Row, TextField } from '../common';

export function AnswerForm({ concern }) {
  const { form, submitAnswer, runningTransition } = useConcernAnswer(concern);
  const canAcknowledge = isTransitionAllowed(concern, 'acknowledge');
  const canResolve = isTransitionAllowed(concern, 'resolve');
  // A small button limits its font scale, so both labels fit on one row.
  const buttonSize = useIsNarrow() ? 'small' : 'medium';

  return (
    <>
      {/* A half-typed note stays visible if someone else closes the concern. */}
      {(isUnresolved(concern) || form.isDirty) && (
        <TextField
          label="Note"
          hint={
            canResolve || form.isSubmitting
              ? 'Optional. The reporter sees it, and it goes in the event’s record.'
              : 'Not saved: someone else closed this concern first.'
          }
          placeholder="What is being done?"
          multiline
          inputStyle={{ minHeight: 76 }}
          {...form.getFieldProps('note')}
        />
      )}
      <Notice tone="danger" message={form.formError} />
      {canResolve && (
        // Both buttons keep their positions, so that a double tap on Acknowledge cannot resolve.
        <Row gap="sm">
          <Column flex={3}>
            <Button
              label={canAcknowledge ? 'Acknowledge' : 'Acknowledged'}
              disabled={!canAcknowledge}
              size={buttonSize}
              isBusy={runningTransition === 'acknowledge'}
              onPress={() => submitAnswer('acknowledge')}
            />
          </Column>
          <Column flex={2}>
            <Button
              label="Resolve"
              tone={canAcknowledge ? 'brand' : 'primary'}
              size={buttonSize}
              isBusy={runningTransition === 'resolve'}
              onPress={() => submitAnswer('resolve')}
            />
          </Column>
        </Row>
      )}
    </>
  );
}
