import { boardQuery } from '../../services/api/board';
import { useNow } from '../common/useNow';
import { useDraft } from '../data/useDraft';
import { useServerQuery } from '../data/useServerQuery';
import { useBoardFilters } from './useBoardFilters';
import { useSelectedEvent } from './useSelectedEvent';

export function useLiveBoard() {
  const now = useNow();
  const selection = useSelectedEvent();
  const eventId = selection.event?.id;
  const query = useServerQuery(boardQuery, { eventId }, { enabled: Boolean(eventId) });
  const [isMapHidden, setIsMapHidden] = useDraft('liveBoard.isMapHidden');

  return {
    query: eventId ? query : selection.query,
    selection,
    now,
    board: useBoardFilters(eventId, query.data?.items, now),
    isMapHidden,
    toggleMap: () => setIsMapHidden(isMapHidden ? null : true),
  };
}
