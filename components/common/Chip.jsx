import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, GAP } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { Icon } from './Icon';
import { StyledText } from './StyledText';

export const Chip = memo(function Chip({ label, tone = 'neutral', icon, maxFontSizeMultiplier }) {
  const { fill } = usePalette().tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <StyledText variant="label" color={tone} maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {label}
      </StyledText>
    </View>
  );
});

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.xs,
    maxWidth: '100%',
    paddingVertical: GAP.xs,
    paddingHorizontal: GAP.sm + 2,
    borderRadius: CORNER.well,
  },
});
