import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CORNER, GAP } from '../../constants/tokens';
import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { useIsWide } from '../../hooks/common/useIsWide';
import { usePalette } from '../../hooks/common/usePalette';
import { Row } from './Layout';
import { StyledText } from './StyledText';
import { Tappable } from './Tappable';

const MIN_FIGURE_WIDTH = 66;
const TWO_COLUMN_BASIS = '40%';
const THREE_COLUMN_BASIS = '30%';
const MAX_PHONE_COLUMN_COUNT = 4;

function useFigureBasis(figureCount) {
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const isWide = useIsWide();
  if (isNarrow) return TWO_COLUMN_BASIS;
  if (!isWide && figureCount > MAX_PHONE_COLUMN_COUNT) return THREE_COLUMN_BASIS;
  return MIN_FIGURE_WIDTH * fontScale;
}

function Figure({ label, value, tone = 'neutral', isSelected, flexBasis, onPress }) {
  const { surface, edge, tones } = usePalette();
  const isWide = useIsWide();
  const Container = onPress ? Tappable : View;
  const colours = isSelected
    ? { backgroundColor: tones[tone].fill, borderColor: tones[tone].ink }
    : { backgroundColor: surface, borderColor: edge };
  return (
    <Container
      accessible
      role={onPress ? 'checkbox' : 'group'}
      aria-label={`${label}: ${value}`}
      aria-checked={onPress ? Boolean(isSelected) : undefined}
      onPress={onPress}
      style={[styles.figure, colours, { flexBasis }]}
    >
      <StyledText
        variant={isWide ? 'hero' : 'name'}
        color={value && tone !== 'neutral' ? tone : 'strong'}
        isNumeric
      >
        {value.toLocaleString('en-GB')}
      </StyledText>
      <StyledText variant="label" color="second" isCentred>
        {label}
      </StyledText>
    </Container>
  );
}

/** A row of headline numbers. Each of `figures` is `{ label, value, tone, isSelected, onPress }`. */
export function Figures({ figures }) {
  const flexBasis = useFigureBasis(figures.length);
  return (
    <Row gap="sm" align="stretch" wraps>
      {figures.map((figure) => (
        <Figure key={figure.label} {...figure} flexBasis={flexBasis} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: GAP.md,
    borderRadius: CORNER.field,
    borderWidth: 1,
  },
});
