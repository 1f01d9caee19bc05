import { StyleSheet, View } from 'react-native';
import { CORNER, GAP } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { formatDate } from '../../rules/time';
import { StyledText } from '../common';

export function DateWell({ date, tone = 'brand' }) {
  const { fill } = usePalette().tones[tone];
  return (
    <View style={[styles.well, { backgroundColor: fill }]}>
      <StyledText variant="label" color={tone}>
        {formatDate(date, 'EEE')}
      </StyledText>
      <StyledText variant="bodyStrong" color={tone} isNumeric>
        {formatDate(date, 'd MMM')}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  well: { alignItems: 'center', minWidth: 68, padding: GAP.xs + 2, borderRadius: CORNER.well },
});
