import { StyleSheet, TextInput } from 'react-native';
import { CORNER, MAX_FIXED_FONT_SCALE, TEXT_STYLES } from '../../constants/tokens';
import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { usePalette } from '../../hooks/common/usePalette';
import { formatCapacity, OCCUPANCY_TONES } from '../../utils/headcounts';
import { Column, FieldFrame, Icon, Meter, Row, StyledText, Tappable } from '../common';
import { OccupancyChip } from './OccupancyChip';

const STEPPER_SIZE = 64;
const MAX_FULL_SIZE_DIGITS = 4;
// Includes the meter and its caption, so that the keypad does not move while a count is typed.
const RESERVED_HEIGHT = { oneLine: 110, twoLines: 144 };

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
        <StyledText
          variant="support"
          color="second"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          isNumeric
        >
          {formatCapacity(zone)}
        </StyledText>
        <OccupancyChip occupancy={occupancy} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} />
      </Row>
    </Column>
  );
}

/** `headcount` is the result of useHeadcount. */
export function CountDisplay({ headcount }) {
  const { text, tones } = usePalette();
  const { zone, occupancy, countError, adjustCount } = headcount;
  const minHeight = useIsNarrow() ? RESERVED_HEIGHT.twoLines : RESERVED_HEIGHT.oneLine;
  return (
    <FieldFrame
      hint={!zone && 'Choose a zone to see how full it is.'}
      error={countError}
      style={{ minHeight }}
    >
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
