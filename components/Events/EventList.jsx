import { StyleSheet, View } from 'react-native';
import { GAP, WIDTH } from '../../constants/tokens';
import { useEvents } from '../../hooks/control/useEvents';
import {
  EmptyMessage,
  PanelSegment,
  PastRecordsFooter,
  QueryBoundary,
  StyledText,
  VirtualList,
} from '../common';
import { FilterBar, NoMatchesMessage } from '../FilterBar';
import { EventItem } from './EventItem';

const PERIOD_CHOICE = {
  name: 'period',
  label: 'Show',
  allLabel: 'All events',
  options: [
    { value: 'upcoming', label: 'Upcoming' },
    { value: 'earlier', label: 'Earlier' },
    { value: 'archived', label: 'Archived' },
  ],
};

function NoEventsMessage({ events: { filters, updateFilters } }) {
  if (filters.period !== 'upcoming') {
    const clearFilters = () => updateFilters({ searchText: '', period: 'upcoming' });
    return <NoMatchesMessage title="No events match" onClear={clearFilters} />;
  }
  return (
    <EmptyMessage
      icon="calendar-outline"
      title={filters.searchText ? 'No upcoming events match' : 'No upcoming events'}
      message="Add an event, or open an earlier one and copy it."
      action={{
        label: 'Show earlier events',
        tone: 'brand',
        onPress: () => updateFilters({ period: 'earlier' }),
      }}
    />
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
      <View style={styles.filters}>
        <FilterBar
          searchLabel="Search events"
          isCompact
          choices={[PERIOD_CHOICE]}
          filters={events.filters}
          onChange={events.updateFilters}
        />
      </View>
      <QueryBoundary query={events.query}>
        {() => (
          <VirtualList
            data={events.listItems}
            renderItem={renderItem}
            empty={events.past.isLoaded ? <NoEventsMessage events={events} /> : null}
            footer={<PastRecordsFooter past={events.past} subject="earlier events" isSpaced />}
          />
        )}
      </QueryBoundary>
    </>
  );
}

const styles = StyleSheet.create({
  filters: { maxWidth: WIDTH.dialog },
  month: { paddingTop: GAP.md, paddingBottom: GAP.sm, paddingHorizontal: GAP.xs },
});
