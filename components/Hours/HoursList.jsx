import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import {
  Column,
  EmptyMessage,
  Figures,
  PanelSegment,
  QueryBoundary,
  SearchField,
  StyledText,
  VirtualList,
} from '../common';
import { HoursRange } from './HoursRange';
import { HoursRow } from './HoursRow';

function HoursTotals({ hours: { totals, searchText, setSearchText } }) {
  const figures = [
    { label: 'Hours booked', value: totals.bookedHours },
    { label: 'Hours worked', value: totals.workedHours },
    { label: 'Times missing', value: totals.missingTimeCount, tone: 'caution' },
  ];
  return (
    <>
      <Figures figures={figures} />
      {totals.missingTimeCount > 0 && (
        <StyledText variant="support" color="second">
          A shift with a time missing is left out of hours worked. Open it to add the time.
        </StyledText>
      )}
      <SearchField label="Search by name" value={searchText} onChange={setSearchText} />
    </>
  );
}

export function HoursList({ hours }) {
  const { query, isRangeValid, totals, listedItems } = hours;
  const hasShifts = totals.personCount > 0;
  const renderEmptyMessage = () =>
    hasShifts ? (
      <EmptyMessage icon="search" title="Nobody matches" message="Try part of their name." />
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
          <HoursRange hours={hours} />
          {hasShifts && <HoursTotals hours={hours} />}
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
