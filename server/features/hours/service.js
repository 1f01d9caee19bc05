import { compareByName, groupBy } from '../../../rules/collections.js';
import { buildHoursFileName } from '../../../rules/exports.js';
import {
  deriveShiftOutcome,
  isTimeMissing,
  sumHours,
  toDecimalHours,
} from '../../../rules/hours.js';
import { addDaysToDate, getDurationMs, getStartOfDay } from '../../../rules/time.js';
import { createCsvFormatter } from '../exports/csv.js';
import { issueExport } from '../exports/issue.js';
import { selectAssignmentsWithEntries, selectBookedUsers } from './queries.js';
import { buildEndRow, buildTimesheetRows, HOURS_HEADINGS } from './rows.js';

const USERS_PER_BATCH = 10;

const csv = createCsvFormatter(HOURS_HEADINGS);

function deriveShiftHours(assignment, now) {
  const { outcome, arrival, departure, workedMs } = deriveShiftOutcome(
    assignment,
    assignment.entries,
    now,
  );
  return {
    assignment,
    outcome,
    arrival,
    departure,
    bookedHours: assignment.removed ? 0 : toDecimalHours(getDurationMs(assignment)),
    workedHours: workedMs === null ? null : toDecimalHours(workedMs),
  };
}

function buildTimesheet(user, assignments, now) {
  const shifts = assignments
    .map((assignment) => deriveShiftHours(assignment, now))
    .filter(({ assignment, arrival }) => !assignment.removed || arrival);
  return {
    user,
    shifts,
    bookedHours: sumHours(shifts, 'bookedHours'),
    workedHours: sumHours(shifts, 'workedHours'),
  };
}

/** Yields, in name order, a timesheet for each person with a shift that starts in the date range. */
async function* generateTimesheets({ db, actor, now, input }) {
  const range = {
    orgId: actor.orgId,
    rangeStart: getStartOfDay(input.from),
    rangeEnd: getStartOfDay(addDaysToDate(input.to, 1)),
  };
  const users = (await selectBookedUsers(db, range)).sort(compareByName);

  for (let index = 0; index < users.length; index += USERS_PER_BATCH) {
    const batch = users.slice(index, index + USERS_PER_BATCH);
    const userIds = batch.map((user) => user.id);
    const assignments = await selectAssignmentsWithEntries(db, { ...range, userIds });
    const assignmentsByUser = groupBy(assignments, (assignment) => assignment.userId);
    yield* batch
      .map((user) => buildTimesheet(user, assignmentsByUser.get(user.id) ?? [], now))
      .filter((timesheet) => timesheet.shifts.length > 0);
  }
}

function serialiseIncompleteShift({ assignment, outcome }) {
  const { shiftId, eventId, eventName, postName, start, end } = assignment;
  return { shiftId, eventId, eventName, postName, start, end, outcome };
}

export async function listHours(context) {
  const items = [];
  for await (const { user, shifts, bookedHours, workedHours } of generateTimesheets(context)) {
    items.push({
      userId: user.id,
      name: user.name,
      shiftCount: shifts.length,
      bookedHours,
      workedHours,
      neverArrivedCount: shifts.filter(({ outcome }) => outcome === 'never_arrived').length,
      incompleteShifts: shifts
        .filter(({ outcome }) => isTimeMissing(outcome))
        .map(serialiseIncompleteShift),
    });
  }
  return { items };
}

export function exportHours(context) {
  async function* generateChunks() {
    yield csv.header;
    for await (const timesheet of generateTimesheets(context)) {
      yield csv.formatRows(buildTimesheetRows(timesheet));
    }
    yield csv.formatRows([buildEndRow(context)]);
  }

  const fileName = buildHoursFileName(context.input);
  return issueExport(context, { kind: 'hours', fileName, chunks: generateChunks() });
}
