import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { eventCopySchema } from '../../rules/schemas/events';
import { addDaysToDate, isValidDate } from '../../rules/time';
import { getEventStartTime } from '../../utils/eventPlanning';
import { formatCount } from '../../utils/text';
import { useSchemaForm } from '../common/useSchemaForm';
import { useSubmitAction } from '../data/useSubmitAction';

const DAYS_PER_WEEK = 7;

/** `result` is the server's response. If the request is queued instead, `onQueued` is called. */
export function useEventCopyForm(event, onQueued) {
  const submitAction = useSubmitAction();
  const [result, setResult] = useState(null);
  const firstCopy = {
    key: event.id,
    name: event.name,
    date: '',
    startTime: getEventStartTime(event),
  };

  async function copyEvent(values) {
    const dateCount = formatCount(values.copies.length, 'date');
    const summary = { title: `Copy: ${event.name}`, detail: dateCount };
    const options = { summary, successMessage: `Copied to ${dateCount}` };
    const { record } = await submitAction('copyEvent', { eventId: event.id, ...values }, options);
    if (record) setResult(record);
    else onQueued();
  }

  const form = useSchemaForm({
    schema: eventCopySchema,
    initialValues: { copies: [firstCopy], includesPeople: false },
    onSubmit: copyEvent,
  });
  const { copies } = form.values;

  function addCopy() {
    const lastDate = copies.at(-1).date;
    const date = isValidDate(lastDate) ? addDaysToDate(lastDate, DAYS_PER_WEEK) : '';
    form.setValue('copies', [...copies, { ...firstCopy, key: randomUUID(), date }]);
  }

  function removeCopy(index) {
    const remainingCopies = copies.filter((copy) => copy !== copies[index]);
    form.setValue('copies', remainingCopies);
  }

  return { form, result, addCopy, removeCopy };
}
