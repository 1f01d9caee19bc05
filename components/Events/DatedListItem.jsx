import { StyleSheet, View } from 'react-native';
import { CORNER, GAP } from '../../constants/tokens';
import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { usePalette } from '../../hooks/common/usePalette';
import { formatDate } from '../../rules/time';
import { ListItem, StyledText } from '../common';

function DateWell({ date, tone = 'brand' }) {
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

/** A ListItem that leads with `date`, or has it above the title when the text is large. */
export function DatedListItem({ date, tone, ...itemProps }) {
  if (useIsNarrow()) return <ListItem overline={formatDate(date)} {...itemProps} />;
  return <ListItem leading={<DateWell date={date} tone={tone} />} {...itemProps} />;
}

const styles = StyleSheet.create({
  well: { alignItems: 'center', minWidth: 68, padding: GAP.xs + 2, borderRadius: CORNER.well },
});
