import { memo, useDeferredValue } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CORNER, GAP, MIN_HEIGHT } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { formatInterval } from '../../rules/time';
import { toOptions } from '../../utils/text';
import {
  Column,
  Figures,
  FilterButton,
  Icon,
  Row,
  SearchField,
  StyledText,
  Tappable,
} from '../common';

const STATUS_FIGURES = [
  { filterName: 'all', label: 'Everyone', tone: 'brand' },
  { filterName: 'onPost', label: 'On post', tone: 'good' },
  { filterName: 'notArrived', label: 'Not arrived', tone: 'caution' },
  { filterName: 'late', label: 'Late', tone: 'danger' },
];

function IntervalToggle({ interval, isSelected, onPress }) {
  const { surface, edge, tones } = usePalette();
  const colours = isSelected
    ? { backgroundColor: tones.brand.fill, borderColor: tones.brand.ink }
    : { backgroundColor: surface, borderColor: edge };
  return (
    <Tappable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.interval, colours]}
    >
      <Icon name="time-outline" size={18} />
      <StyledText variant="bodyStrong" isNumeric>
        {formatInterval(interval)}
      </StyledText>
      <StyledText variant="support" color="second" isNumeric>
        {interval.counts.onPost} of {interval.counts.all} on
      </StyledText>
    </Tappable>
  );
}

const CountFilters = memo(function CountFilters({ filters }) {
  const figures = STATUS_FIGURES.map(({ filterName, ...figure }) => ({
    ...figure,
    value: filters.counts[filterName],
    isSelected: filterName === filters.statusFilterName,
    onPress: () => filters.selectStatusFilter(filterName),
  }));

  return (
    <>
      <ScrollView
        horizontal
        role="group"
        aria-label="Shifts"
        contentContainerStyle={styles.intervals}
      >
        {filters.intervals.map((interval) => (
          <IntervalToggle
            key={interval.key}
            interval={interval}
            isSelected={interval === filters.interval}
            onPress={() => filters.toggleInterval(interval.key)}
          />
        ))}
      </ScrollView>
      <Figures figures={figures} />
    </>
  );
});

const MemoisedSearchField = memo(SearchField);

/** `filters` is the result of useTeamFilters. */
export function TeamFilters({ filters }) {
  // The counts render after the frame that shows a mark.
  const deferredFilters = useDeferredValue(filters);
  return (
    <Column gap="sm">
      <CountFilters filters={deferredFilters} />
      <Row gap="sm" wraps>
        <MemoisedSearchField
          label="Name or tabard"
          value={filters.searchText}
          onChange={filters.setSearchText}
          style={styles.search}
        />
        {filters.teams.length > 1 && (
          <FilterButton
            label="Team"
            allLabel="All teams"
            options={toOptions(filters.teams)}
            value={filters.team?.id ?? null}
            onChange={filters.selectTeam}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  intervals: { flexGrow: 1, gap: GAP.sm },
  interval: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    minHeight: MIN_HEIGHT.target,
    paddingHorizontal: GAP.lg,
    borderRadius: CORNER.field,
    borderWidth: 1,
  },
  search: { flexGrow: 1, flexBasis: 180 },
});
