import { StyleSheet, View } from 'react-native';
import { CORNER } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';

/** A horizontal bar. `fraction` is clamped to the range 0 to 1. */
export function Meter({ label, fraction, tone = 'brand' }) {
  const { edge, tones } = usePalette();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: edge }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].ink }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 6, borderRadius: CORNER.round },
  bar: { height: 6, borderRadius: CORNER.round },
});
