import { StyleSheet } from 'react-native';
import { GAP, WIDTH } from '../../constants/tokens';
import { useIsWide } from '../../hooks/common/useIsWide';
import { useEvents } from '../../hooks/control/useEvents';
import { formatInterval } from '../../rules/time';
import { describeStaffing } from '../../utils/eventPlanning';
import { joinParts } from '../../utils/text';
import {
  Chip,
  EmptyMessage,
  FilterButton,
  ListItem,
  Notice,
  PanelSegment,
  QueryBoundary,
  Row,
  SearchField,
  StyledText,
  VirtualList,
} from '../common';
import { DateWell } from './DateWell';

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'earlier', label: 'Earlier' },
  { value: 'archived', label: 'Archived' },
];

function getStaffingTone({ shiftCount, filledCount }) {
  if (shiftCount === 0) return 'neutral';
  return filledCount < shiftCount ? 'caution' : 'good';
}

function EventItem({ event, onOpen }) {
  const isWide = useIsWide();
  // Events from the history query have no staffing totals.
  const hasTotals = event.shiftCount !== undefined && !event.cancelled;
  const chips = (
    <Row gap="xs" wraps>
      {event.isPending && <Chip label="Not sent yet" tone="info" />}
      {event.cancelled && <Chip label="Cancelled" tone="danger" />}
      {event.archived && <Chip label="Archived" />}
      {event.rotaLocked && <Chip label="Locked" icon="lock-closed" />}
      {hasTotals && <Chip label={describeStaffing(event)} tone={getStaffingTone(event)} />}
    </Row>
  );
  return (
    <ListItem
      leading={<DateWell date={event.date} tone={event.cancelled ? 'neutral' : 'brand'} />}
      title={event.name}
      subtitle={joinParts(event.start && formatInterval(event), event.venueName)}
      trailing={isWide && chips}
      onPress={() => onOpen(event.id)}
    >
      {!isWide && chips}
    </ListItem>
  );
}

function NoEventsMessage({ period, searchText, setPeriod }) {
  if (period === 'upcoming') {
    return (
      <EmptyMessage
        icon="calendar-outline"
        title={searchText ? 'No upcoming events match' : 'No upcoming events'}
        message="Add an event, or open an earlier one and copy it."
        action={{
          label: 'Show earlier events',
          tone: 'brand',
          onPress: () => setPeriod('earlier'),
        }}
      />
    );
  }
  return (
    <EmptyMessage icon="search" title="No events here" message="Try another search or filter." />
  );
}

export function EventList({ onOpen }) {
  const events = useEvents();

  function renderItem({ item }) {
    if (item.type === 'month') {
      return (
        <StyledText
          role="heading"
          aria-level={2}
          variant="label"
          color="second"
          style={styles.month}
        >
          {item.title}
        </StyledText>
      );
    }
    return (
      <PanelSegment isFirst={item.isFirst} isLast={item.isLast}>
        <EventItem event={item.event} onOpen={onOpen} />
      </PanelSegment>
    );
  }

  return (
    <>
      <Row gap="sm" style={styles.filters}>
        <SearchField
          label="Search events"
          value={events.searchText}
          onChange={events.setSearchText}
          style={styles.search}
        />
        <FilterButton
          label="Show"
          allLabel="All events"
          options={PERIOD_OPTIONS}
          value={events.period}
          onChange={events.setPeriod}
        />
      </Row>
      {events.historyError && (
        <Notice
          tone="caution"
          title="Only recent events are listed"
          message={events.historyError.message}
        />
      )}
      <QueryBoundary query={events.query}>
        {() => (
          <VirtualList
            data={events.listItems}
            renderItem={renderItem}
            empty={<NoEventsMessage {...events} />}
          />
        )}
      </QueryBoundary>
    </>
  );
}

const styles = StyleSheet.create({
  filters: { maxWidth: WIDTH.dialog },
  search: { flex: 1 },
  month: { paddingTop: GAP.md, paddingBottom: GAP.sm, paddingHorizontal: GAP.xs },
});
