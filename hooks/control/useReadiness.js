import { useMemo, useState } from 'react';
import { listOutstandingItems, listUnfinishedRows } from '../../rules/readiness';
import { boardQuery } from '../../services/api/board';
import { readinessQuery } from '../../services/api/readiness';
import { useNow } from '../common/useNow';
import { combineQueries } from '../data/useServerQuery';
import { useEventQuery } from './useEventQuery';
import { useSelectedEvent } from './useSelectedEvent';

export function useReadiness() {
  const now = useNow();
  const selection = useSelectedEvent();
  const board = useEventQuery(boardQuery, selection);
  const readiness = useEventQuery(readinessQuery, selection);
  const rows = board.data?.items;
  const facts = readiness.data;
  const items = useMemo(
    () => (rows && facts ? listOutstandingItems(rows, facts, now) : []),
    [rows, facts, now],
  );
  // Fixed when the form opens, so that the record holds the list that the signer read.
  const [itemsToSign, setItemsToSign] = useState(null);

  return {
    query: combineQueries(board, readiness),
    selection,
    now,
    items,
    signOffs: facts?.signOffs ?? [],
    hasShifts: rows?.length > 0,
    canSignOff: Boolean(facts) && listUnfinishedRows(rows ?? [], now).length > 0,
    itemsToSign,
    startSignOff: () => setItemsToSign(items),
    finishSignOff: () => setItemsToSign(null),
  };
}
