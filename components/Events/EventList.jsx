import { StyleSheet } from 'react-native';
import { GAP, WIDTH } from '../../constants/tokens';
import { useEvents } from '../../hooks/control/useEvents';
import {
  EmptyMessage,
  FilterButton,
  Notice,
  PanelSegment,
  QueryBoundary,
  Row,
  SearchField,
  StyledText,
  VirtualList,
} from '../common';
import { EventItem } from './EventItem';

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'earlier', label: 'Earlier' },
  { value: 'archived', label: 'Archived' },
];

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
