import { StyleSheet, TextInput } from 'react-native';
import { GAP, TEXT_STYLES } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { FieldFrame, useFieldStyle } from './FieldFrame';

export function TextField({ label, hint, error, value, onChange, style, inputStyle, ...props }) {
  const { text } = usePalette();
  const fieldStyle = useFieldStyle(error);
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={String(value ?? '')}
        onChangeText={onChange}
        // iOS scrolls the page to a multiline field's caret only if the field itself can't scroll.
        scrollEnabled={false}
        placeholderTextColor={text.faint}
        style={[fieldStyle, styles.input, props.multiline && styles.multiline, inputStyle]}
        {...props}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: TEXT_STYLES.input,
  multiline: {
    minHeight: 104,
    paddingTop: GAP.lg,
    paddingBottom: GAP.lg,
    textAlignVertical: 'top',
  },
});
