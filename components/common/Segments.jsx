import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, MAX_FIXED_FONT_SCALE, MIN_HEIGHT } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { FieldFrame } from './FieldFrame';
import { StyledText } from './StyledText';
import { Tappable } from './Tappable';

/** A segmented control. Each of `options` is `{ value, label, tone }`. */
export function Segments({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
  disabled,
  ...frameProps
}) {
  const { surface, edge, tones } = usePalette();
  // With no selection, every segment is filled so that each looks like a button.
  const hasSelection = options.some((option) => option.value === value);
  return (
    <FieldFrame label={isLabelHidden ? null : label} {...frameProps}>
      <View role="radiogroup" aria-label={label} style={[styles.group, { backgroundColor: edge }]}>
        {options.map(({ tone = 'primary', ...option }) => {
          const isSelected = option.value === value;
          const { fill, ink } = tones[tone];
          return (
            <Tappable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                !hasSelection && { backgroundColor: surface },
                isSelected && {
                  backgroundColor: fill,
                  borderColor: tone === 'primary' ? fill : ink,
                },
              ]}
            >
              <StyledText
                variant="bodyStrong"
                color={isSelected ? tone : 'second'}
                maxFontSizeMultiplier={isLabelHidden ? MAX_FIXED_FONT_SCALE : undefined}
                isCentred
              >
                {option.label}
              </StyledText>
            </Tappable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: GAP.xs,
    padding: GAP.xs,
    borderRadius: CORNER.field,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_HEIGHT.target,
    paddingHorizontal: GAP.sm - 2,
    borderRadius: CORNER.well,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
