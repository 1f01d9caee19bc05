import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { LICENCE_FILTERS } from '../../utils/licenceList';
import { Column, PanelSegment, VirtualList } from '../common';
import { FilterBar, FilterFigures, NoMatchesMessage } from '../FilterBar';
import { LicenceRow } from './LicenceRow';

function LicenceFilters({ licences: { counts, filters, updateFilters, typeOptions } }) {
  const figures = Object.entries(LICENCE_FILTERS).map(([status, { label, tone }]) => ({
    label,
    tone,
    value: counts[status],
    status,
  }));
  const choices = [{ name: 'typeId', label: 'Type', allLabel: 'All types', options: typeOptions }];
  return (
    <Column style={styles.filters}>
      <FilterFigures figures={figures} filters={filters} onChange={updateFilters} />
      <FilterBar
        searchLabel="Search name or number"
        isCompact
        choices={choices}
        filters={filters}
        onChange={updateFilters}
      />
    </Column>
  );
}

/** `licences` is the result of useLicences. */
export function LicenceList({ licences }) {
  const { rows, filteredHolder, today, selectRow, clearFilters } = licences;
  return (
    <VirtualList
      data={rows}
      header={filteredHolder ? undefined : <LicenceFilters licences={licences} />}
      empty={<NoMatchesMessage onClear={clearFilters} />}
      renderItem={({ item, index }) => (
        <PanelSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <LicenceRow row={item} today={today} onPress={() => selectRow(item)} />
        </PanelSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: GAP.md },
});
