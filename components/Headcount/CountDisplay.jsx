import { StyleSheet, TextInput } from 'react-native';
import { CORNER, TEXT_STYLES } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { formatCapacity, OCCUPANCY_TONES } from '../../utils/headcounts';
import { Column, FieldFrame, Icon, Meter, Row, StyledText, Tappable } from '../common';
import { OccupancyChip } from './OccupancyChip';

const STEPPER_SIZE = 64;
const MAX_FULL_SIZE_DIGITS = 4;

function StepButton({ label, icon, onPress }) {
  const { fill } = usePalette().tones.brand;
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      style={[styles.stepper, { backgroundColor: fill }]}
    >
      <Icon name={icon} size={32} color="brand" />
    </Tappable>
  );
}

function CapacityMeter({ zone, occupancy }) {
  const fraction = occupancy.level === 'over' ? 1 : (occupancy.percent ?? 0) / 100;
  return (
    <Column gap="sm">
      <Meter
        label="Share of capacity"
        fraction={fraction}
        tone={OCCUPANCY_TONES[occupancy.level]}
      />
      <Row role="status" aria-live="polite" gap="xs" justify="space-between" wraps>
        <StyledText variant="support" color="second" isNumeric>
          {formatCapacity(zone)}
        </StyledText>
        <OccupancyChip occupancy={occupancy} />
      </Row>
    </Column>
  );
}

/** `headcount` is the result of useHeadcount. */
export function CountDisplay({ headcount }) {
  const { text, tones } = usePalette();
  const { zone, occupancy, countError, adjustCount } = headcount;
  return (
    <FieldFrame error={countError} style={styles.container}>
      <Row gap="sm">
        <StepButton label="Minus one" icon="remove" onPress={() => adjustCount(-1)} />
        {/* inputMode "none" leaves the keypad uncovered, and still accepts a hardware keyboard. */}
        <TextInput
          aria-label="Count"
          aria-invalid={Boolean(countError)}
          inputMode="none"
          value={headcount.countText}
          placeholder={String(zone?.latest?.count ?? 0)}
          placeholderTextColor={text.faint}
          maxFontSizeMultiplier={1.2}
          onChangeText={headcount.setCountText}
          onSubmitEditing={() => headcount.canSave && headcount.form.submitForm()}
          style={[
            styles.input,
            headcount.countText.length > MAX_FULL_SIZE_DIGITS && styles.compactInput,
            { color: occupancy?.level === 'over' ? tones.danger.ink : text.strong },
          ]}
        />
        <StepButton label="Plus one" icon="add" onPress={() => adjustCount(1)} />
      </Row>
      {occupancy && <CapacityMeter zone={zone} occupancy={occupancy} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Reserves the meter's height, so the keypad does not move when the meter is hidden.
  container: { minHeight: 110 },
  stepper: {
    alignItems: 'center',
    justifyContent: 'center',
    width: STEPPER_SIZE,
    height: STEPPER_SIZE,
    borderRadius: CORNER.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: STEPPER_SIZE,
    padding: 0,
    fontFamily: TEXT_STYLES.hero.fontFamily,
    fontSize: 40,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  compactInput: { fontSize: TEXT_STYLES.hero.fontSize },
});
