import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { LICENCE_FILTERS } from '../../utils/licenceList';
import {
  Column,
  EmptyMessage,
  Figures,
  FilterButton,
  PanelSegment,
  Row,
  SearchField,
  VirtualList,
} from '../common';
import { LicenceRow } from './LicenceRow';

function LicenceFilters({ licences: { counts, filters, updateFilters, typeOptions } }) {
  const figures = Object.entries(LICENCE_FILTERS).map(([status, { label, tone }]) => ({
    label,
    tone,
    value: counts[status],
    isSelected: filters.status === status,
    onPress: () => updateFilters({ status: filters.status === status ? null : status }),
  }));
  return (
    <Column style={styles.filters}>
      <Figures figures={figures} />
      <Row gap="sm" wraps>
        <SearchField
          label="Name or number"
          value={filters.searchText}
          onChange={(searchText) => updateFilters({ searchText })}
          style={styles.search}
        />
        <FilterButton
          label="Type"
          allLabel="All types"
          options={typeOptions}
          value={filters.typeId}
          onChange={(typeId) => updateFilters({ typeId })}
        />
      </Row>
    </Column>
  );
}

/** `licences` is the result of useLicences. */
export function LicenceList({ licences }) {
  const { rows, today, selectRow, clearFilters } = licences;
  return (
    <VirtualList
      data={rows}
      header={<LicenceFilters licences={licences} />}
      empty={
        <EmptyMessage
          icon="search"
          title="Nobody matches"
          action={{ label: 'Clear filters', tone: 'brand', onPress: clearFilters }}
        />
      }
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
  search: { flexGrow: 1, flexBasis: 220 },
});
