import { toOptions } from '../../utils/text';
import { Button, Column } from '../common';
import { FilterBar, FilterFigures } from '../FilterBar';

function listZoneOptions(postsById) {
  const namesById = new Map([...postsById.values()].map((post) => [post.zoneId, post.zoneName]));
  return [...namesById].map(([value, label]) => ({ value, label }));
}

/** `list` is the result of useRotaList. */
export function RotaFilters({ rota, list }) {
  const { counts, filters, filteredPostName, updateFilters, clearFilters } = list;
  const figures = [
    { label: 'Needed', value: counts.needed },
    { status: 'filled', label: 'Filled', value: counts.filled, tone: 'good' },
    { status: 'open', label: 'Open slots', value: counts.open, tone: 'caution' },
    { status: 'warning', label: 'To check', value: counts.warning, tone: 'danger' },
  ];
  const zoneOptions = listZoneOptions(rota.postsById);
  const choices = [
    { name: 'teamId', label: 'Team', allLabel: 'All teams', options: toOptions(rota.event.teams) },
    { name: 'zoneId', label: 'Zone', allLabel: 'All zones', options: zoneOptions },
  ];

  return (
    <Column>
      <FilterFigures figures={figures} filters={filters} onChange={updateFilters} />
      <FilterBar
        searchLabel="Search name, post or tabard"
        isCompact
        choices={choices}
        filters={filters}
        onChange={updateFilters}
      >
        {Boolean(filteredPostName) && (
          <Button label="Show all posts" icon="close" tone="brand" onPress={clearFilters} />
        )}
      </FilterBar>
    </Column>
  );
}
