import { StyleSheet } from 'react-native';
import { CORNER, MAX_FIXED_FONT_SCALE, MIN_HEIGHT } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { Column, Icon, Row, StyledText, Tappable } from '../common';

const DIGIT_ROWS = ['123', '456', '789'];

function KeypadKey(props) {
  const { page, edge } = usePalette();
  return <Tappable style={[styles.key, { backgroundColor: page, borderColor: edge }]} {...props} />;
}

export function Keypad({ onDigit, onDelete, onClear }) {
  const renderDigit = (digit) => (
    <KeypadKey key={digit} onPress={() => onDigit(digit)}>
      <StyledText variant="hero" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {digit}
      </StyledText>
    </KeypadKey>
  );

  return (
    <Column gap="sm">
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits} gap="sm">
          {[...digits].map(renderDigit)}
        </Row>
      ))}
      <Row gap="sm" align="stretch">
        <KeypadKey onPress={onClear}>
          <StyledText variant="bodyStrong" color="second">
            Clear
          </StyledText>
        </KeypadKey>
        {renderDigit('0')}
        <KeypadKey aria-label="Delete last digit" onPress={onDelete}>
          <Icon name="backspace-outline" size={28} />
        </KeypadKey>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_HEIGHT.row,
    borderRadius: CORNER.field,
    borderWidth: 1,
  },
});
