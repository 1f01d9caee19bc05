import { STATUS_LABELS } from '../../rules/attendance';
import { buildStatusFigures } from '../../utils/board';
import { convertLabelsToOptions } from '../../utils/filterOptions';
import { Column } from '../common';
import { FilterBar, FilterFigures } from '../FilterBar';

const STATUS_OPTIONS = convertLabelsToOptions({
  ...STATUS_LABELS,
  open: 'Open slots',
  unfilled: 'Not filled',
});

export function BoardFilters({ board }) {
  const { filters, updateFilters, statusCounts, teamOptions, zoneOptions } = board;
  const figures = buildStatusFigures(statusCounts);
  const choices = [
    { name: 'status', label: 'Status', allLabel: 'Any status', options: STATUS_OPTIONS },
    { name: 'teamId', label: 'Team', allLabel: 'All teams', options: teamOptions },
    { name: 'zoneId', label: 'Zone', allLabel: 'All zones', options: zoneOptions },
  ];

  return (
    <Column>
      <FilterFigures figures={figures} filters={filters} onChange={updateFilters} />
      <FilterBar
        searchLabel="Search name, post or tabard"
        choices={choices}
        filters={filters}
        onChange={updateFilters}
      />
    </Column>
  );
}
