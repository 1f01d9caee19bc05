import { boardQuery } from '../../services/api/board';
import { useNow } from '../common/useNow';
import { useDraft } from '../data/useDraft';
import { useBoardFilters } from './useBoardFilters';
import { useEventQuery } from './useEventQuery';
import { useSelectedEvent } from './useSelectedEvent';

export function useLiveBoard() {
  const now = useNow();
  const selection = useSelectedEvent();
  const eventId = selection.event?.id;
  const query = useEventQuery(boardQuery, selection);
  const [isMapHidden, setIsMapHidden] = useDraft('liveBoard.isMapHidden');

  return {
    query,
    selection,
    now,
    board: useBoardFilters(eventId, query.data?.items, now),
    isMapHidden,
    toggleMap: () => setIsMapHidden(isMapHidden ? null : true),
  };
}
