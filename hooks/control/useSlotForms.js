import { randomUUID } from 'expo-crypto';
import { getDistinctValues } from '../../rules/collections';
import { moveFormSchema, newSlotsFormSchema, slotTimesFormSchema } from '../../rules/schemas/rota';
import { buildInterval, getLondonDate, getLondonTime } from '../../rules/time';
import { excludeArchived } from '../../utils/venues';
import { useSchemaForm } from '../common/useSchemaForm';

// Each form passes its result to `onStage` as changes for useRotaEdits. A change carries the
// `version` that the form opened with, so that a save made by someone else meanwhile is detected.

const toLocalTimes = ({ start, end }) => ({
  date: getLondonDate(start),
  startTime: getLondonTime(start),
  endTime: getLondonTime(end),
});

/** The team and times default to those of a slot at `postId`, or else of the latest slot. */
export function useNewSlotsForm({ rota, postId, onStage }) {
  const { rows, event } = rota;
  const teams = excludeArchived(event.teams);
  const templateRow = rows.find((row) => row.postId === postId) ?? rows.at(-1);
  const initialValues = {
    postIds: postId ? [postId] : [],
    slotsPerPost: '1',
    teamId: (teams.find(({ id }) => id === templateRow?.teamId) ?? teams[0])?.id ?? null,
    ...(templateRow ? toLocalTimes(templateRow) : { date: event.date, startTime: '', endTime: '' }),
  };

  function stageSlots({ postIds, slotsPerPost, teamId, date, startTime, endTime }) {
    const interval = buildInterval(date, startTime, endTime);
    const slot = { teamId, userId: null, cancelled: false, ...interval };
    const buildPostSlots = (id) =>
      Array.from({ length: slotsPerPost }, () => ({ ...slot, id: randomUUID(), postId: id }));
    onStage(postIds.flatMap(buildPostSlots));
  }

  return useSchemaForm({ schema: newSlotsFormSchema, initialValues, onSubmit: stageSlots });
}

/** Keeps `oldInstant` if it has the same local time, which occurs twice when the clocks go back. */
const keepEquivalentInstant = (oldInstant, newInstant) =>
  getLondonDate(oldInstant) === getLondonDate(newInstant) &&
  getLondonTime(oldInstant) === getLondonTime(newInstant)
    ? oldInstant
    : newInstant;

/** A shift that has started keeps its own start, unless the form's start is edited. */
export function useRetimeForm({ rows, onStage }) {
  const initialValues = toLocalTimes(rows[0]);

  function stageTimes({ date, startTime, endTime }) {
    const { start, end } = buildInterval(date, startTime, endTime);
    const isStartEdited = date !== initialValues.date || startTime !== initialValues.startTime;
    const getStart = (row) =>
      row.hasStarted && !isStartEdited ? row.start : keepEquivalentInstant(row.start, start);
    onStage(
      rows.map((row) => ({
        id: row.id,
        version: row.version,
        start: getStart(row),
        end: keepEquivalentInstant(row.end, end),
      })),
    );
  }

  return useSchemaForm({ schema: slotTimesFormSchema, initialValues, onSubmit: stageTimes });
}

/** A null `postId` or `teamId` leaves that field of each row unchanged. */
export function useMoveForm({ rows, onStage }) {
  function getSharedValue(field) {
    const values = getDistinctValues(rows.map((row) => row[field]));
    return values.length === 1 ? values[0] : null;
  }

  const stageMove = ({ postId, teamId }) =>
    onStage(
      rows.map((row) => ({
        id: row.id,
        version: row.version,
        postId: postId ?? row.postId,
        teamId: teamId ?? row.teamId,
      })),
    );

  const initialValues = { postId: getSharedValue('postId'), teamId: getSharedValue('teamId') };
  return useSchemaForm({ schema: moveFormSchema, initialValues, onSubmit: stageMove });
}
