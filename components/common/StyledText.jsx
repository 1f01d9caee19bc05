import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { TEXT_STYLES } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';

/** `color` is a text colour (strong, second, faint), a tone name or a literal colour. */
export const StyledText = memo(function StyledText({
  variant = 'body',
  color = 'strong',
  isCentred,
  isNumeric,
  style,
  ...props
}) {
  const { text, tones } = usePalette();
  return (
    <Text
      style={[
        styles[variant],
        { color: text[color] ?? tones[color]?.ink ?? color },
        isCentred && styles.centred,
        isNumeric && styles.numeric,
        styles.shrinkable,
        style,
      ]}
      {...props}
    />
  );
});

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  centred: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
  shrinkable: { flexShrink: 1, maxWidth: '100%' },
});
