import { useAsyncTask } from '../common/useAsyncTask';
import { useSubmitAction } from '../data/useSubmitAction';

/** The `{ kind, payload, summary }` that applies `changes` to `record`, one of ENTITY_TYPES. */
export function buildUpdateAction({ kind, entityLabel, parentKey }, record, changes) {
  return {
    kind,
    payload: { id: record.id, ...(parentKey && { [parentKey]: record[parentKey] }), ...changes },
    summary: { title: `${entityLabel}: ${record.name ?? record.label}` },
  };
}

/** A useAsyncTask whose `runTask(changes, successMessage)` updates `record` without a form. */
export function useRecordUpdate(entityType, record, onUpdated) {
  const submitAction = useSubmitAction();
  return useAsyncTask(async (changes, successMessage) => {
    const { kind, payload, summary } = buildUpdateAction(entityType, record, changes);
    const options = { summary: { ...summary, detail: successMessage }, successMessage };
    const result = await submitAction(kind, payload, options);
    onUpdated?.(result.record);
  });
}
