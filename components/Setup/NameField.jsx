import { useEffect, useRef } from 'react';
import { useIsWide } from '../../hooks/common/useIsWide';
import { TextField } from '../common';

/** The first field of a useRecordForm `form`. For a new record, it takes the focus. */
export function NameField({ form, path = 'name', example, ...fieldProps }) {
  const inputRef = useRef(null);
  // On a phone, the keyboard would cover the rest of the form.
  const takesFocus = useIsWide() && !form.values.id;

  // Not autoFocus, which runs before the dialog has noted where to return the focus.
  useEffect(() => {
    if (!takesFocus) return undefined;
    const frameId = requestAnimationFrame(() => inputRef.current?.focus());
    return () => cancelAnimationFrame(frameId);
  }, [takesFocus]);

  return (
    <TextField
      ref={inputRef}
      placeholder={example && `Such as ${example}`}
      {...fieldProps}
      {...form.getFieldProps(path)}
    />
  );
}
