import { sumHours } from '../rules/hours';
import { addDaysToDate, addMonthsToDate, formatDate } from '../rules/time';

/** The date ranges offered as shortcuts on `today`. Weeks run from Monday to Sunday. */
export function listPayPeriods(today) {
  const monthStart = `${today.slice(0, 8)}01`;
  const lastSunday = addDaysToDate(today, -Number(formatDate(today, 'i')));
  const lastMonth = { from: addMonthsToDate(monthStart, -1), to: addDaysToDate(monthStart, -1) };
  return [
    { label: 'This month', range: { from: monthStart, to: today } },
    { label: 'Last month', range: lastMonth },
    { label: 'Last week', range: { from: addDaysToDate(lastSunday, -6), to: lastSunday } },
  ];
}

export const summariseHours = (items) => ({
  bookedHours: sumHours(items, 'bookedHours'),
  workedHours: sumHours(items, 'workedHours'),
  missingTimeCount: items.flatMap((item) => item.incompleteShifts).length,
});

export const formatHours = (hours) => `${hours.toFixed(2)} h`;
