import { useNavigation } from '@react-navigation/native';
import { SectionList, StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { usePalette } from '../../hooks/common/usePalette';
import { ROLE_LABELS } from '../../rules/roles';
import { formatInterval, getLondonTime } from '../../rules/time';
import { formatRelativeDate } from '../../utils/shifts';
import { joinParts } from '../../utils/text';
import { Column, ListItem, PanelSegment, StyledText } from '../common';
import { ShiftChips } from './ShiftChips';

function ShiftTimes({ shift }) {
  return (
    <Column gap={null} style={styles.times}>
      <StyledText variant="section" isNumeric>
        {getLondonTime(shift.start)}
      </StyledText>
      <StyledText color="second" isNumeric>
        {getLondonTime(shift.end)}
      </StyledText>
    </Column>
  );
}

function ShiftItem({ shift, now }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  return (
    <ListItem
      leading={<ShiftTimes shift={shift} />}
      overline={isNarrow && formatInterval(shift)}
      title={shift.eventName}
      subtitle={`${joinParts(shift.postName, ROLE_LABELS[shift.role])}\n${shift.venueName}`}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    >
      <ShiftChips shift={shift} now={now} style={styles.chips} />
    </ListItem>
  );
}

export function ShiftDayList({ days, now, header, empty, footer }) {
  const { page } = usePalette();
  return (
    <SectionList
      sections={days.map(({ date, shifts }) => ({ key: shifts[0].id, date, data: shifts }))}
      stickySectionHeadersEnabled
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={<Column style={styles.footer}>{footer}</Column>}
      renderSectionHeader={({ section }) => (
        <StyledText
          role="heading"
          aria-level={2}
          variant="bodyStrong"
          color="second"
          style={[styles.date, { backgroundColor: page }]}
        >
          {formatRelativeDate(section.date, now)}
        </StyledText>
      )}
      renderItem={({ item, index, section }) => (
        <PanelSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
          <ShiftItem shift={item} now={now} />
        </PanelSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  times: { minWidth: 52 },
  chips: { marginTop: GAP.xs },
  date: { paddingTop: GAP.xl, paddingBottom: GAP.sm, paddingHorizontal: GAP.xs },
  footer: { paddingVertical: GAP.md },
});
