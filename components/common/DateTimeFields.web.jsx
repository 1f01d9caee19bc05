import { TEXT_STYLES } from '../../constants/tokens';
import { formatDateWithYear, isValidDate } from '../../rules/time';
import { joinParts } from '../../utils/text';
import { FieldFrame, useFieldStyle } from './FieldFrame';

const INPUT_STYLE = {
  ...TEXT_STYLES.input,
  width: '100%',
  boxSizing: 'border-box',
  borderStyle: 'solid',
  appearance: 'none',
};

function BrowserPickerField({ label, hint, error, style, value, onChange, ...inputProps }) {
  const fieldStyle = useFieldStyle(error);
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <input
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...fieldStyle, ...INPUT_STYLE }}
        {...inputProps}
      />
    </FieldFrame>
  );
}

// Without a `max`, browsers accept a six-digit year.
export function DateField({ minDate, maxDate = '2199-12-31', ...props }) {
  // The input follows the browser's language, so 8 January may be shown as 01/08.
  const isAmbiguous = navigator.language !== 'en-GB' && isValidDate(props.value ?? '');
  const hint = joinParts(isAmbiguous && formatDateWithYear(props.value), props.hint);
  return <BrowserPickerField type="date" min={minDate} max={maxDate} {...props} hint={hint} />;
}

export function TimeField(props) {
  return <BrowserPickerField type="time" {...props} />;
}
