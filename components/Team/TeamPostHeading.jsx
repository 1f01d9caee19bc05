import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { getLondonTime } from '../../rules/time';
import { formatCount, joinParts } from '../../utils/text';
import { Chip, Column, Row, StyledText } from '../common';

function PreCheckChip({ preCheck }) {
  if (!preCheck) return <Chip label="No pre-check" />;
  if (preCheck.issueCount > 0) {
    const label = `Pre-check: ${formatCount(preCheck.issueCount, 'issue')}`;
    return <Chip label={label} tone="caution" icon="warning" />;
  }
  return <Chip label={`Pre-check ${getLondonTime(preCheck.at)}`} tone="good" icon="checkmark" />;
}

export const TeamPostHeading = memo(function TeamPostHeading({
  postName,
  zoneName,
  presentCount,
  shiftCount,
  preCheck,
}) {
  return (
    <Row gap="sm" wraps style={styles.heading}>
      <Column gap={null} style={styles.text}>
        <StyledText role="heading" aria-level={2} variant="bodyStrong">
          {postName}
        </StyledText>
        <StyledText variant="support" color="second" isNumeric>
          {joinParts(zoneName, `${presentCount} of ${shiftCount} on post`)}
        </StyledText>
      </Column>
      <PreCheckChip preCheck={preCheck} />
    </Row>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: GAP.lg, paddingBottom: GAP.sm, paddingHorizontal: GAP.xs },
  text: { flexGrow: 1, flexBasis: '50%' },
});
