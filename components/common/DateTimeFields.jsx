import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette';
import { formatDate, getLondonDate, toDateString, toLocalNoon } from '../../rules/time';
import { Button } from './Button';
import { FieldFrame, PickerButton } from './FieldFrame';
import { Column } from './Layout';
import { Sheet } from './Sheet';

// The pickers edit a Date in the device's time zone. Only its local fields are used.
const parseDate = (date) => (date ? toLocalNoon(date) : undefined);
const parseTime = (time) => new Date(`2000-01-01T${time}:00`);

function NativePickerField({
  label,
  hint,
  error,
  style,
  getInitialDate,
  pickerProps,
  onPick,
  ...buttonProps
}) {
  const { scheme } = usePalette();
  const [draftDate, setDraftDate] = useState(null);

  function openPicker() {
    Keyboard.dismiss();
    const value = getInitialDate();
    if (Platform.OS === 'ios') setDraftDate(value);
    else
      DateTimePickerAndroid.open({
        ...pickerProps,
        value,
        is24Hour: true,
        onValueChange: (event, date) => onPick(date),
      });
  }

  function confirmDraft() {
    onPick(draftDate);
    setDraftDate(null);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <PickerButton
        label={label}
        error={error}
        placeholder="Choose"
        onPress={openPicker}
        {...buttonProps}
      />
      {draftDate && (
        <Sheet
          title={label}
          onClose={() => setDraftDate(null)}
          footer={<Button label="Done" size="large" onPress={confirmDraft} />}
        >
          <Column align="center">
            <DateTimePicker
              {...pickerProps}
              value={draftDate}
              display="spinner"
              locale="en-GB"
              themeVariant={scheme}
              onValueChange={(event, date) => setDraftDate(date)}
            />
          </Column>
        </Sheet>
      )}
    </FieldFrame>
  );
}

/** `value`, `minDate` and `maxDate` are YYYY-MM-DD. */
export function DateField({ value, onChange, minDate, maxDate, ...props }) {
  return (
    <NativePickerField
      icon="calendar-outline"
      valueText={value && formatDate(value, 'EEE d MMM yyyy')}
      getInitialDate={() => parseDate(value || getLondonDate(Date.now()))}
      pickerProps={{
        mode: 'date',
        minimumDate: parseDate(minDate),
        maximumDate: parseDate(maxDate),
      }}
      onPick={(date) => onChange(toDateString(date))}
      {...props}
    />
  );
}

/** `value` is HH:mm. */
export function TimeField({ value, onChange, ...props }) {
  return (
    <NativePickerField
      icon="time-outline"
      valueText={value}
      getInitialDate={() => parseTime(value || '12:00')}
      pickerProps={{ mode: 'time' }}
      onPick={(date) => onChange(format(date, 'HH:mm'))}
      {...props}
    />
  );
}
