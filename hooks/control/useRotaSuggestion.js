import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { compareText, indexById } from '../../rules/collections';
import { requestSuggestion } from '../../services/api/rota';
import { toShiftRequest } from '../../utils/rotaEdits';
import { useSession } from '../data/useSession';

/** Joins suggestion `items` to their rows, omitting slots that have since been filled or removed. */
const joinOpenRows = (items, rowsById) =>
  items
    .map((item) => ({ ...item, id: item.shiftId, row: rowsById.get(item.shiftId) }))
    .filter(({ row }) => row && !row.userId && !row.isPending)
    .sort((a, b) => compareText(a.row.postName, b.row.postName));

/** Requests one suggestion per mount, for `rota` including its staged edits. */
export function useRotaSuggestion({ event, rows }) {
  const { sendRequest } = useSession();
  const listStagedShifts = () => rows.filter((row) => row.isStaged).map(toShiftRequest);
  const query = useQuery({
    queryKey: ['rotaSuggestion', useId()],
    queryFn: () => requestSuggestion(sendRequest, event.id, listStagedShifts()),
    staleTime: 'static',
    gcTime: 0,
  });

  const rowsById = indexById(rows);
  return {
    query,
    proposals: joinOpenRows(query.data?.items ?? [], rowsById),
    unfilled: joinOpenRows(query.data?.unfilled ?? [], rowsById),
  };
}
