import { TEXT_STYLES } from '../../constants/tokens';
import { formatDateWithYear, isValidDate } from '../../rules/time';
import { joinParts } from '../../utils/text';
import { FieldFrame, useFieldStyle } from './FieldFrame';

// A browser's time input shows AM and PM in some languages, and no attribute turns that off.
export { TimeTextField as TimeField } from './TimeTextField';

const INPUT_STYLE = {
  ...TEXT_STYLES.input,
  width: '100%',
  boxSizing: 'border-box',
  borderStyle: 'solid',
  appearance: 'none',
};

// Without a `max`, browsers accept a six-digit year.
const DEFAULT_MAX_DATE = '2199-12-31';

export function DateField({
  label,
  hint,
  error,
  style,
  value,
  minDate,
  maxDate,
  disabled,
  onChange,
}) {
  const fieldStyle = useFieldStyle(error);
  // The input follows the browser's language, so 8 January may be shown as 01/08.
  const spelledOutDate = isValidDate(value ?? '') && formatDateWithYear(value);
  return (
    <FieldFrame label={label} hint={joinParts(spelledOutDate, hint)} error={error} style={style}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={Boolean(error)}
        min={minDate}
        max={maxDate ?? DEFAULT_MAX_DATE}
        disabled={disabled}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...fieldStyle, ...INPUT_STYLE }}
      />
    </FieldFrame>
  );
}
