import { useMemo, useState } from 'react';
import { hoursRangeSchema } from '../../rules/schemas/exports';
import { validateSchema } from '../../rules/schemas/validate';
import { getLondonDate } from '../../rules/time';
import { describeHoursFile, hoursQuery } from '../../services/api/exports';
import { listPayPeriods, summariseHours } from '../../utils/hours';
import { createSearchMatcher } from '../../rules/search';
import { useNow } from '../common/useNow';
import { useServerQuery } from '../data/useServerQuery';
import { useExportDownload } from './useExportDownload';

const hasMissingTime = (item) => item.incompleteShifts.length > 0;

export function useHours() {
  const periods = listPayPeriods(getLondonDate(useNow(60_000)));
  const [range, setRange] = useState(periods[0].range);
  const [searchText, setSearchText] = useState('');
  const [selectedShift, setSelectedShift] = useState(null);
  const { errors } = validateSchema(hoursRangeSchema, range);
  const query = useServerQuery(hoursQuery, range, { enabled: !errors });
  const items = query.data?.items;

  const listedItems = useMemo(() => {
    const matchesSearch = createSearchMatcher(searchText);
    const matches = (items ?? []).filter((item) => matchesSearch(item.name));
    return [...matches.filter(hasMissingTime), ...matches.filter((item) => !hasMissingTime(item))];
  }, [items, searchText]);

  const isSelected = (period) => period.range.from === range.from && period.range.to === range.to;
  return {
    query,
    isRangeValid: !errors,
    hasShifts: items?.length > 0,
    totals: summariseHours(items ?? []),
    listedItems,
    searchText,
    setSearchText,
    selectedShift,
    selectShift: setSelectedShift,
    deselectShift: () => setSelectedShift(null),
    download: useExportDownload(describeHoursFile(range)),
    periodProps: {
      options: periods.map(({ label }) => ({ value: label, label })),
      value: periods.find(isSelected)?.label,
      onChange: (label) => setRange(periods.find((period) => period.label === label).range),
    },
    getDateProps: (field) => ({
      value: range[field],
      error: errors?.[field],
      onChange: (date) => setRange({ ...range, [field]: date }),
    }),
  };
}
