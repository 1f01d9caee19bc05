import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useEventCopyForm } from '../../hooks/control/useEventCopyForm';
import { formatCount } from '../../utils/text';
import {
  Button,
  DateField,
  FieldFrame,
  FormSheet,
  IconButton,
  Panel,
  Row,
  SwitchField,
  TextField,
  TimeField,
} from '../common';
import { CopyResultSheet } from './CopyResultSheet';

const SHEET_WIDTH = 820;

function CopyFields({ form, index, hasShifts, onRemove }) {
  const getFieldProps = (fieldName) => form.getFieldProps(`copies[${index}].${fieldName}`);
  return (
    <Row role="group" aria-label={`Copy ${index + 1}`} align="flex-start" wraps style={styles.copy}>
      <DateField label="Date" style={styles.date} {...getFieldProps('date')} />
      {hasShifts && (
        <TimeField label="First shift starts" style={styles.time} {...getFieldProps('startTime')} />
      )}
      <Row gap="xs" align="flex-start" style={styles.nameRow}>
        <TextField label="Event name" style={styles.name} {...getFieldProps('name')} />
        {form.values.copies.length > 1 && (
          <IconButton
            label={`Remove copy ${index + 1}`}
            icon="trash-outline"
            style={styles.removeButton}
            onPress={onRemove}
          />
        )}
      </Row>
    </Row>
  );
}

export function CopyEventSheet({ event, onClose }) {
  const { form, result, addCopy, removeCopy } = useEventCopyForm(event, onClose);
  const { copies } = form.values;
  // `shiftCount` excludes the shifts of a cancelled event, which are still copied.
  const hasShifts = event.shiftCount > 0 || event.cancelled;
  if (result) return <CopyResultSheet result={result} onClose={onClose} />;

  return (
    <FormSheet
      form={form}
      title="Copy to other dates"
      subtitle="Each copy gets this event’s teams, briefing and shifts."
      submitLabel={`Create ${formatCount(copies.length, 'event')}`}
      maxWidth={SHEET_WIDTH}
      onClose={onClose}
    >
      <FieldFrame
        hint={
          hasShifts &&
          'For a different kick-off, change the first shift’s start. The rest move with it.'
        }
        error={form.errors.copies}
      >
        <Panel isList>
          {copies.map((copy, index) => (
            <CopyFields
              key={copy.key}
              form={form}
              index={index}
              hasShifts={hasShifts}
              onRemove={() => removeCopy(index)}
            />
          ))}
        </Panel>
      </FieldFrame>
      <Button label="Add another date" icon="add" tone="brand" onPress={addCopy} />
      {hasShifts && (
        <SwitchField
          label="Book the same people"
          hint="They are told straight away. Anyone who clashes, is unavailable or has left becomes an open slot."
          {...form.getFieldProps('includesPeople')}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  copy: { padding: GAP.md },
  date: { flexGrow: 1, flexBasis: 170 },
  time: { flexGrow: 1, flexBasis: 130 },
  nameRow: { flexGrow: 8, flexBasis: 240 },
  name: { flex: 1 },
  removeButton: { marginTop: 30 },
});
