import { useState } from 'react';
import { timeField } from '../../rules/schemas/fields';
import { TextField } from './TextField';

/** A typed 24-hour time. `onChange` receives "1830" as "18:30", and invalid text as it is. */
export function TimeTextField({ value, onChange, ...props }) {
  // Shown until blur, so that "183" is not reformatted before the last digit is typed.
  const [typedText, setTypedText] = useState(null);

  const isTyping = typedText !== null && timeField.cast(typedText) === value;

  function changeText(text) {
    setTypedText(text);
    onChange(timeField.cast(text));
  }

  return (
    <TextField
      inputMode="numeric"
      placeholder="HH:MM"
      autoComplete="off"
      selectTextOnFocus
      value={isTyping ? typedText : value}
      onChange={changeText}
      onBlur={() => setTypedText(null)}
      {...props}
    />
  );
}
