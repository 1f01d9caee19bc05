import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { STATUS_LABELS } from '../../rules/attendance';
import { Button, Column, Row, Segments, TextField } from '../common';

const COMMON_REASONS = {
  stood_down: ['Not needed', 'Unwell', 'Licence problem', 'Did not turn up'],
  left: ['End of shift', 'Unwell', 'Family emergency', 'Left without notice'],
};
const ACTION_OPTIONS = Object.keys(COMMON_REASONS).map((value) => ({
  value,
  label: STATUS_LABELS[value],
}));

export function DepartureFields({ form }) {
  const { action, reason } = form.values;
  return (
    <>
      <Segments label="Take off post" options={ACTION_OPTIONS} {...form.getFieldProps('action')} />
      <Column gap="sm">
        <TextField label="Reason (optional)" {...form.getFieldProps('reason')} />
        <Row gap="sm" align="stretch" wraps>
          {COMMON_REASONS[action].map((commonReason) => (
            <Button
              key={commonReason}
              label={commonReason}
              size="small"
              style={styles.reason}
              tone={commonReason === reason ? 'primary' : 'brand'}
              onPress={() => form.setValue('reason', commonReason === reason ? '' : commonReason)}
            />
          ))}
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  reason: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: GAP.xs },
});
