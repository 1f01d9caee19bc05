import { StyleSheet, TextInput, View } from 'react-native';
import { CORNER, GAP, MIN_HEIGHT, TEXT_STYLES } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { StyledText } from './StyledText';

export function SearchField({ label, placeholder = label, value, onChange, style, ...props }) {
  const { surface, fieldEdge, text } = usePalette();
  return (
    <View style={[styles.container, style]}>
      <TextInput
        aria-label={label}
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
      {/* Android and browsers clip an input's own placeholder, with no ellipsis. */}
      <Row aria-hidden gap="sm" style={styles.overlay}>
        <Icon name="search" color="faint" />
        {value === '' && (
          <StyledText variant="input" color="faint" numberOfLines={1}>
            {placeholder}
          </StyledText>
        )}
      </Row>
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
  overlay: { position: 'absolute', left: GAP.lg, right: GAP.sm, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 2 },
});
