import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, MIN_HEIGHT } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { groupBy } from '../../rules/collections';
import { formatDate } from '../../rules/time';
import { buildMonthWeeks, getDayChip } from '../../utils/availability';
import { Icon, IconButton, Panel, Row, StyledText, Tappable } from '../common';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

function CellText(props) {
  return <StyledText maxFontSizeMultiplier={1.3} isCentred isNumeric {...props} />;
}

function PlainDay({ date, isToday }) {
  const { fieldEdge } = usePalette();
  return (
    <View aria-hidden style={[styles.day, isToday && { borderColor: fieldEdge }]}>
      {date && (
        <CellText variant={isToday ? 'bodyStrong' : 'body'} color={isToday ? 'strong' : 'faint'}>
          {formatDate(date, 'd')}
        </CellText>
      )}
    </View>
  );
}

function EventDay({ date, events, isSelected, onPress }) {
  const { label, tone, icon } = getDayChip(events);
  const { fill, ink } = usePalette().tones[tone];
  return (
    <Tappable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${formatDate(date)}: ${label}`}
      onPress={onPress}
      style={[styles.day, { backgroundColor: fill }, isSelected && { borderColor: ink }]}
    >
      <CellText variant="bodyStrong" color={tone}>
        {formatDate(date, 'd')}
      </CellText>
      <Icon name={icon} size={14} color={tone} />
    </Tappable>
  );
}

export function EventCalendar({ calendar, today }) {
  const { monthStart, previousMonthStart, nextMonthStart, selectMonth } = calendar;
  const eventsByDate = groupBy(calendar.monthEvents, (event) => event.date);

  const renderDay = (date, index) =>
    eventsByDate.has(date) ? (
      <EventDay
        key={index}
        date={date}
        events={eventsByDate.get(date)}
        isSelected={date === calendar.selectedDate}
        onPress={() => calendar.toggleDate(date)}
      />
    ) : (
      <PlainDay key={index} date={date} isToday={date === today} />
    );

  return (
    <Panel style={styles.panel}>
      <Row justify="space-between">
        <IconButton
          label="Earlier events"
          icon="chevron-back"
          disabled={!previousMonthStart}
          onPress={() => selectMonth(previousMonthStart)}
        />
        <StyledText role="heading" aria-level={2} variant="section">
          {formatDate(monthStart, 'MMMM yyyy')}
        </StyledText>
        <IconButton
          label="Later events"
          icon="chevron-forward"
          disabled={!nextMonthStart}
          onPress={() => selectMonth(nextMonthStart)}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <CellText key={weekday} variant="label" color="faint" style={styles.weekday}>
            {weekday}
          </CellText>
        ))}
      </View>
      {buildMonthWeeks(monthStart).map((week, index) => (
        <View key={index} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: GAP.sm, gap: 2 },
  week: { flexDirection: 'row', gap: 2 },
  weekday: { flex: 1, paddingBottom: GAP.xs },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_HEIGHT.target,
    borderRadius: CORNER.well,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
