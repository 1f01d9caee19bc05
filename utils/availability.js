import { getDistinctValues } from '../rules/collections';
import { addDaysToDate, addMonthsToDate, formatDate } from '../rules/time';

const DAYS_PER_WEEK = 7;

/** Chip props by answer state. "unanswered" stands for a null state. */
export const ANSWER_CHIPS = {
  available: { label: 'Available', tone: 'good', icon: 'checkmark' },
  partial: { label: 'Partial', tone: 'caution', icon: 'time-outline' },
  unavailable: { label: 'Unavailable', tone: 'danger', icon: 'close' },
  unanswered: { label: 'No answer', tone: 'info', icon: 'help' },
};

export const LOCKED_CHIP = { label: 'Rota locked', tone: 'neutral', icon: 'lock-closed' };

/** "14:00–18:00" for a partial answer, otherwise null. */
export function formatAnswerTimes({ state, from, to }) {
  if (state !== 'partial') return null;
  return to < from ? `${from}–${to} next day` : `${from}–${to}`;
}

export const needsAnswer = (event) => !event.state && !event.rotaLocked;

/** The chip props that summarise the answers for `events`, which share a date. */
export function getDayChip(events) {
  if (events.some(needsAnswer)) return ANSWER_CHIPS.unanswered;
  const states = getDistinctValues(events.map((event) => event.state));
  if (states.length === 0) return LOCKED_CHIP;
  return states.length === 1 ? ANSWER_CHIPS[states[0]] : ANSWER_CHIPS.partial;
}

export const getMonthStart = (date) => `${date.slice(0, 7)}-01`;

/** The weeks of a month, Monday first. Days outside the month are null. */
export function buildMonthWeeks(monthStart) {
  const nextMonthStart = addMonthsToDate(monthStart, 1);
  const isoWeekday = Number(formatDate(monthStart, 'i'));
  const weeks = [];
  let monday = addDaysToDate(monthStart, 1 - isoWeekday);
  while (monday < nextMonthStart) {
    const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDaysToDate(monday, index));
    weeks.push(dates.map((date) => (getMonthStart(date) === monthStart ? date : null)));
    monday = addDaysToDate(monday, DAYS_PER_WEEK);
  }
  return weeks;
}
