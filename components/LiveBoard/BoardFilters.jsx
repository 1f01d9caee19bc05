import { STATUS_LABELS } from '../../rules/attendance';
import { Column } from '../common';
import { FilterBar, FilterFigures } from '../FilterBar';

const STATUS_OPTIONS = Object.entries({ ...STATUS_LABELS, open: 'Open slot' }).map(
  ([value, label]) => ({ value, label }),
);

export function BoardFilters({ board }) {
  const { filters, updateFilters, statusCounts, teamOptions, zoneOptions } = board;
  const figures = [
    { status: 'arrived', label: 'On post', value: statusCounts.arrived, tone: 'good' },
    { status: 'expected', label: 'Expected', value: statusCounts.expected },
    { status: 'late', label: 'Late', value: statusCounts.late, tone: 'danger' },
    { status: 'open', label: 'Open slots', value: statusCounts.open, tone: 'caution' },
  ];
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
