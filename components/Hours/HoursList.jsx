import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import {
  Column,
  EmptyMessage,
  PanelSegment,
  QueryBoundary,
  SearchField,
  VirtualList,
} from '../common';
import { NoMatchesMessage } from '../FilterBar';
import { HoursRow } from './HoursRow';

/** `hours` is the result of useHours. `header` goes above the search field. */
export function HoursList({ hours, header }) {
  const { query, isRangeValid, hasShifts, listedItems, searchText, setSearchText } = hours;
  const renderEmptyMessage = () =>
    hasShifts ? (
      <NoMatchesMessage onClear={() => setSearchText('')} />
    ) : (
      <EmptyMessage
        icon="time-outline"
        title="No shifts on these days"
        message="Choose other days above."
      />
    );

  return (
    <VirtualList
      data={listedItems}
      keyExtractor={(item) => item.userId}
      header={
        <Column style={styles.header}>
          {header}
          {hasShifts && (
            <SearchField label="Search by name" value={searchText} onChange={setSearchText} />
          )}
        </Column>
      }
      empty={
        isRangeValid ? <QueryBoundary query={query}>{renderEmptyMessage}</QueryBoundary> : null
      }
      renderItem={({ item, index }) => (
        <PanelSegment isFirst={index === 0} isLast={index === listedItems.length - 1}>
          <HoursRow item={item} onOpenShift={hours.selectShift} />
        </PanelSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: GAP.md } });
