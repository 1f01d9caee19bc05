import { StyleSheet } from 'react-native';
import { CORNER, GAP, MIN_HEIGHT } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { Icon } from './Icon';
import { Column } from './Layout';
import { StyledText } from './StyledText';
import { Tappable } from './Tappable';

export function useFieldStyle(error) {
  const { page, fieldEdge, tones, text } = usePalette();
  return {
    minHeight: MIN_HEIGHT.field,
    paddingLeft: GAP.lg,
    paddingRight: GAP.lg,
    borderRadius: CORNER.field,
    borderWidth: 1,
    borderColor: error ? tones.danger.ink : fieldEdge,
    backgroundColor: page,
    color: text.strong,
  };
}

/** Puts `label` above a control, and its `error` or `hint` below. */
export function FieldFrame({ label, hint, error, style, children }) {
  return (
    <Column gap="sm" style={style}>
      {Boolean(label) && (
        <StyledText variant="label" color="second">
          {label}
        </StyledText>
      )}
      {children}
      {Boolean(error) && (
        <StyledText role="alert" aria-live="polite" variant="support" color="danger">
          {error}
        </StyledText>
      )}
      {!error && Boolean(hint) && (
        <StyledText variant="support" color="faint">
          {hint}
        </StyledText>
      )}
    </Column>
  );
}

/** A field that shows `valueText` and opens a picker when pressed. */
export function PickerButton({ label, valueText, placeholder, icon, error, ...props }) {
  const fieldStyle = useFieldStyle(error);
  return (
    <Tappable
      aria-label={`${label}: ${valueText || placeholder}`}
      style={[fieldStyle, styles.picker]}
      {...props}
    >
      <StyledText variant="input" color={valueText ? 'strong' : 'faint'} numberOfLines={2}>
        {valueText || placeholder}
      </StyledText>
      {!props.disabled && <Icon name={icon} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: GAP.sm,
    paddingVertical: GAP.sm,
  },
});
