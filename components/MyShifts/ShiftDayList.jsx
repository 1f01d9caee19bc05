import { useNavigation } from '@react-navigation/native';
import { SectionList, StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { useScrollOnReveal } from '../../hooks/common/useScrollOnReveal';
import { ROLE_LABELS } from '../../rules/roles';
import { formatInterval, getLondonTime } from '../../rules/time';
import { formatRelativeDate } from '../../utils/shifts';
import { joinParts } from '../../utils/text';
import { Column, Heading, ListItem, PanelSegment, StyledText } from '../common';
import { ShiftChips } from './ShiftChips';

const PAST_WEEK_SECTION = { key: 'pastWeek', data: [] };

const buildDaySection = ({ date, shifts }) => ({ key: shifts[0].id, date, data: shifts });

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

export function ShiftDayList({ upcomingDays, pastDays, now, header, empty, footer }) {
  const hasPastDays = pastDays.length > 0;
  const { listRef, targetProps } = useScrollOnReveal(hasPastDays);
  const pastSections = hasPastDays ? [PAST_WEEK_SECTION, ...pastDays.map(buildDaySection)] : [];

  function renderSectionHeader({ section }) {
    if (section.key === PAST_WEEK_SECTION.key) {
      return (
        <View {...targetProps} style={styles.pastWeek}>
          <Heading title="Past week" />
        </View>
      );
    }
    return (
      <StyledText
        role="heading"
        aria-level={2}
        variant="bodyStrong"
        color="second"
        style={styles.date}
      >
        {formatRelativeDate(section.date, now)}
      </StyledText>
    );
  }

  return (
    <SectionList
      ref={listRef}
      sections={[...upcomingDays.map(buildDaySection), ...pastSections]}
      stickySectionHeadersEnabled={false}
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={<Column style={styles.footer}>{footer}</Column>}
      renderSectionHeader={renderSectionHeader}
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
  pastWeek: { paddingTop: GAP.section, paddingHorizontal: GAP.xs },
  footer: { paddingVertical: GAP.md },
});
