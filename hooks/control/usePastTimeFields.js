import { useState } from 'react';
import { createPastTimeFormSchema } from '../../rules/schemas/board';
import { validateSchema } from '../../rules/schemas/validate';
import { getLondonDate, getLondonTime, toInstant, toMillis } from '../../rules/time';

/** Returns `getFieldProps(name)` for "date" and "time". `onChange` receives only valid instants. */
export function usePastTimeFields({ valueMs, now, onChange }) {
  // Input that is not yet valid. It is discarded once `valueMs` changes by other means.
  const [draft, setDraft] = useState(null);
  const currentValues = { date: getLondonDate(valueMs), time: getLondonTime(valueMs) };
  const { values = currentValues, errors } = draft?.valueMs === valueMs ? draft : {};

  function changeValues(newValues) {
    const { value, errors: newErrors } = validateSchema(createPastTimeFormSchema(now), newValues);
    setDraft(newErrors ? { valueMs, values: newValues, errors: newErrors } : null);
    if (value) onChange(toMillis(toInstant(value.date, value.time)));
  }

  return (name) => ({
    value: values[name],
    error: errors?.[name],
    onChange: (value) => changeValues({ ...values, [name]: value }),
  });
}
