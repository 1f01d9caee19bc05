import { StyleSheet, useWindowDimensions } from 'react-native';
import { CORNER, GAP } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { CONCERN_CATEGORIES } from '../../rules/concerns';
import { getCategoryIcon } from '../../utils/concerns';
import { FieldFrame, Icon, Row, StyledText, Tappable } from '../common';

// The longest label no longer fits in a third of a phone's width above this scale.
const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

export function CategoryChoices({ value, error, onChange }) {
  const { page, fieldEdge, tones } = usePalette();
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '45%' : '30%';
  const selectedStyle = { backgroundColor: tones.primary.fill, borderColor: tones.primary.fill };
  const defaultStyle = { backgroundColor: page, borderColor: error ? tones.danger.ink : fieldEdge };

  return (
    <FieldFrame error={error}>
      <Row role="radiogroup" aria-label="Category" gap="sm" align="stretch" wraps>
        {CONCERN_CATEGORIES.map((category) => {
          const isSelected = category === value;
          return (
            <Tappable
              key={category}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(category)}
              style={[styles.choice, { flexBasis }, isSelected ? selectedStyle : defaultStyle]}
            >
              <Icon
                name={getCategoryIcon(category)}
                size={24}
                color={isSelected ? 'primary' : 'brand'}
              />
              <StyledText variant="label" color={isSelected ? 'primary' : 'strong'} isCentred>
                {category}
              </StyledText>
            </Tappable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.xs,
    minHeight: 78,
    padding: GAP.xs,
    borderRadius: CORNER.field,
    borderWidth: 1,
  },
});
