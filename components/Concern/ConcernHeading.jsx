import { StyleSheet } from 'react-native';
import { getCategoryIcon, getConcernTone } from '../../utils/concerns';
import { Column, IconWell, Row, StyledText } from '../common';
import { ConcernChips } from './ConcernChips';

export function ConcernHeading({ concern, subtitle }) {
  return (
    <Row align="flex-start">
      <IconWell icon={getCategoryIcon(concern.category)} tone={getConcernTone(concern)} />
      <Column flex={1} gap="xs">
        <Row gap="xs" justify="space-between" wraps>
          <StyledText role="heading" aria-level={2} variant="section">
            {concern.category}
          </StyledText>
          <Row gap="xs" wraps style={styles.chips}>
            <ConcernChips concern={concern} />
          </Row>
        </Row>
        <StyledText variant="support" color="second">
          {subtitle}
        </StyledText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { maxWidth: '100%' } });
