import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, GAP, MIN_HEIGHT } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { FieldFrame, PickerButton } from './FieldFrame';
import { Icon } from './Icon';
import { SelectSheet } from './SelectSheet';
import { StyledText } from './StyledText';
import { Tappable } from './Tappable';

const getSelectedLabel = ({ options, value }) =>
  options.find((option) => option.value === value)?.label;

export function SelectField({
  label,
  hint,
  error,
  style,
  placeholder = 'Choose',
  disabled,
  ...selectProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <PickerButton
        label={label}
        valueText={getSelectedLabel(selectProps)}
        placeholder={placeholder}
        icon="chevron-down"
        error={error}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SelectSheet title={label} onClose={() => setIsOpen(false)} {...selectProps} />}
    </FieldFrame>
  );
}

/** A compact list filter. `value` is null when the option `allLabel` is selected. */
export function FilterButton({ label, allLabel, options, value, onChange }) {
  const { surface, fieldEdge, tones } = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = getSelectedLabel({ options, value });
  const colours = selectedLabel
    ? { backgroundColor: tones.brand.fill, borderColor: tones.brand.ink }
    : { backgroundColor: surface, borderColor: fieldEdge };

  return (
    <>
      <Tappable
        aria-label={`${label}: ${selectedLabel ?? allLabel}`}
        onPress={() => setIsOpen(true)}
        style={[styles.filter, colours]}
      >
        <StyledText
          variant="bodyStrong"
          color={selectedLabel ? 'brand' : 'second'}
          numberOfLines={1}
        >
          {selectedLabel ?? label}
        </StyledText>
        <Icon name="chevron-down" size={16} />
      </Tappable>
      {isOpen && (
        <SelectSheet
          title={label}
          options={[{ value: null, label: allLabel }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.xs,
    maxWidth: 240,
    minHeight: MIN_HEIGHT.button,
    paddingHorizontal: GAP.md,
    borderRadius: CORNER.field,
    borderWidth: 1,
  },
});
