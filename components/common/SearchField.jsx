import { StyleSheet, TextInput, View } from 'react-native';
import { CORNER, GAP, MIN_HEIGHT, TEXT_STYLES } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { IconButton } from './Button';
import { Icon } from './Icon';

export function SearchField({ label, value, onChange, style, ...props }) {
  const { surface, fieldEdge, text } = usePalette();
  return (
    <View style={[styles.container, style]}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={text.faint}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[
          styles.input,
          { backgroundColor: surface, borderColor: fieldEdge, color: text.strong },
        ]}
        {...props}
      />
      <View style={styles.icon}>
        <Icon name="search" color="faint" />
      </View>
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon="close"
          onPress={() => onChange('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: {
    ...TEXT_STYLES.input,
    minHeight: MIN_HEIGHT.button,
    paddingHorizontal: MIN_HEIGHT.target,
    borderRadius: CORNER.field,
    borderWidth: 1,
  },
  icon: { position: 'absolute', left: GAP.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 2 },
});
