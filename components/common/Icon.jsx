import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';

/** A decorative Ionicon. `color` is as for StyledText. */
export const Icon = memo(function Icon({ name, size = 20, color = 'second' }) {
  const { text, tones } = usePalette();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={text[color] ?? tones[color]?.ink ?? color}
    />
  );
});

export function IconWell({ icon, tone = 'brand', size = 40 }) {
  const { tones } = usePalette();
  return (
    <View style={[styles.well, { width: size, height: size, backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.well },
});
