import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, MIN_HEIGHT } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { Column } from './Layout';
import { StyledText } from './StyledText';
import { Tappable } from './Tappable';

/** The whole row is the touch target, which the platform Switch does not allow. */
export function SwitchField({ label, hint, value, onChange, tone = 'brand', disabled }) {
  const { surface, text, tones } = usePalette();
  const trackStyle = value
    ? { alignItems: 'flex-end', backgroundColor: tones[tone].ink }
    : { alignItems: 'flex-start', backgroundColor: text.faint };
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column flex={1} gap={null}>
        <StyledText variant="bodyStrong">{label}</StyledText>
        {Boolean(hint) && (
          <StyledText variant="support" color="second">
            {hint}
          </StyledText>
        )}
      </Column>
      <View style={[styles.track, trackStyle]}>
        <View style={[styles.thumb, { backgroundColor: surface }]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.md, minHeight: MIN_HEIGHT.target },
  track: { width: 50, padding: 3, borderRadius: CORNER.round },
  thumb: { width: 24, height: 24, borderRadius: CORNER.round },
});
