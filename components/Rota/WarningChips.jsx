import { StyleSheet } from 'react-native';
import { Chip, Row } from '../common';

export function WarningChips({ warnings }) {
  if (warnings.length === 0) return null;
  return (
    <Row gap="xs" wraps style={styles.chips}>
      {warnings.map(({ label, tone }, index) => (
        <Chip key={index} label={label} tone={tone} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { paddingVertical: 2 } });
