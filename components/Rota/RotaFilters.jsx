import { StyleSheet } from 'react-native';
import { useIsWide } from '../../hooks/common/useIsWide';
import { toOptions } from '../../utils/text';
import { Button, Column, Figures, FilterButton, Row, SearchField } from '../common';

const STATE_FIGURES = [
  { state: 'filled', label: 'Filled', tone: 'good' },
  { state: 'open', label: 'Open', tone: 'caution' },
  { state: 'warning', label: 'To check', tone: 'danger' },
];

function listZoneOptions(postsById) {
  const namesById = new Map([...postsById.values()].map((post) => [post.zoneId, post.zoneName]));
  return [...namesById].map(([value, label]) => ({ value, label }));
}

/** `list` is the result of useRotaList. */
export function RotaFilters({ rota, list }) {
  const { counts, filters, filteredPostName, updateFilters, clearFilters } = list;
  const isWide = useIsWide();
  const getFilterProps = (name) => ({
    value: filters[name],
    onChange: (value) => updateFilters({ [name]: value }),
  });
  const stateFigures = STATE_FIGURES.map(({ state, ...figure }) => ({
    ...figure,
    value: counts[state],
    isSelected: filters.state === state,
    onPress: () => updateFilters({ state: filters.state === state ? null : state }),
  }));

  return (
    <Column>
      <Figures figures={[{ label: 'Needed', value: counts.needed }, ...stateFigures]} />
      <Row gap="sm" wraps>
        <SearchField
          label="Search name, post or tabard"
          {...(!isWide && { placeholder: 'Search' })}
          style={styles.search}
          {...getFilterProps('searchText')}
        />
        <FilterButton
          label="Team"
          allLabel="All teams"
          options={toOptions(rota.event.teams)}
          {...getFilterProps('teamId')}
        />
        <FilterButton
          label="Zone"
          allLabel="All zones"
          options={listZoneOptions(rota.postsById)}
          {...getFilterProps('zoneId')}
        />
        {Boolean(filteredPostName) && (
          <Button label="Show all posts" icon="close" tone="brand" onPress={clearFilters} />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ search: { flexGrow: 1, flexBasis: 130 } });
