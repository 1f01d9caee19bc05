import { useNavigation } from '@react-navigation/native';
import { boardQuery } from '../../services/api/board';
import { useNow } from '../common/useNow';
import { useStableCallback } from '../common/useStableCallback';
import { useDraft } from '../data/useDraft';
import { useBoardFilters } from './useBoardFilters';
import { useEventQuery } from './useEventQuery';
import { useSelectedEvent } from './useSelectedEvent';

export function useLiveBoard() {
  const navigation = useNavigation();
  const now = useNow();
  const selection = useSelectedEvent();
  const eventId = selection.event?.id;
  const query = useEventQuery(boardQuery, selection);
  const [isMapHidden, setIsMapHidden] = useDraft('liveBoard.isMapHidden');
  const board = useBoardFilters(eventId, query.data?.items, now);

  const openRota = useStableCallback(({ postId }) => {
    board.deselectRow();
    navigation.navigate('Rota', { eventId, postId });
  });

  return {
    query,
    selection,
    now,
    board,
    openRota,
    isMapHidden,
    toggleMap: () => setIsMapHidden(isMapHidden ? null : true),
  };
}
