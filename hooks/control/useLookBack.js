import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { toSlotGroups } from '../../rules/coverage';
import { instantField } from '../../rules/schemas/fields';
import { MINUTE_MS, toIso, toMillis } from '../../rules/time';
import { boardQuery, pastBoardQuery } from '../../services/api/board';
import { findLastStartedEvent } from '../../utils/events';
import { buildTimeline, floorToMinute } from '../../utils/lookBack';
import { useDebouncedValue } from '../common/useDebouncedValue';
import { useNow } from '../common/useNow';
import { useServerQuery } from '../data/useServerQuery';
import { useBoardFilters } from './useBoardFilters';
import { useEventQuery } from './useEventQuery';
import { useSelectedEvent } from './useSelectedEvent';

/** The selected event, and its current board `rows`, from which the timeline is drawn. */
export function useLookBack() {
  const navigation = useNavigation();
  const selection = useSelectedEvent({
    group: 'evidence',
    findPreferredEvent: findLastStartedEvent,
  });
  const query = useEventQuery(boardQuery, selection, { pollMs: MINUTE_MS });

  function selectEvent(newEventId) {
    navigation.setParams({ at: undefined });
    selection.selectEvent(newEventId);
  }

  return {
    query,
    selection: { ...selection, selectEvent },
    rows: query.data?.items,
  };
}

/** The chosen minute in epoch milliseconds, or null. It is mirrored in the `at` param. */
function useChosenMinute() {
  const navigation = useNavigation();
  const { at } = useRoute().params ?? {};
  const [chosenMs, setChosenMs] = useState(() =>
    at && instantField.isValidSync(at) ? floorToMinute(at) : null,
  );
  // Browsers limit how often the URL may change.
  const debouncedMs = useDebouncedValue(chosenMs, 400);
  useEffect(() => {
    if (debouncedMs) navigation.setParams({ at: toIso(debouncedMs) });
  }, [debouncedMs, navigation]);
  return [chosenMs, setChosenMs];
}

/** The event as it stood at the chosen minute. `pastBoard` is retained while the next one loads. */
export function usePastBoard(eventId, currentRows) {
  const now = useNow(MINUTE_MS);
  const timeline = useMemo(() => buildTimeline(currentRows, now), [currentRows, now]);
  const [chosenMs, setChosenMs] = useChosenMinute();
  // Fixed on mount, so that the board and log do not reload each minute while they are being read.
  const [defaultMs] = useState(timeline?.defaultMs ?? now);
  const minuteMs = chosenMs ?? defaultMs;
  // The end of the minute, so that "15:10" includes every entry whose time is shown as 15:10.
  const at = toIso(minuteMs + MINUTE_MS - 1);
  const query = useServerQuery(pastBoardQuery, { eventId, at });

  const [pastBoard, setPastBoard] = useState(query.data);
  if (query.data && query.data !== pastBoard) setPastBoard(query.data);
  const rows = useMemo(
    () => pastBoard?.items.map((row, index) => ({ ...row, ...pastBoard.itemDetails[index] })),
    [pastBoard],
  );
  const shownMs = pastBoard && toMillis(pastBoard.at);
  const slotGroups = useMemo(() => rows && toSlotGroups(rows), [rows]);

  return {
    query: { ...query, data: query.error ? null : pastBoard },
    isStale: pastBoard?.at !== at,
    timeControl: { timeline, now, minuteMs, onSelectTime: setChosenMs },
    board: useBoardFilters(eventId, rows, shownMs),
    mapData: { ...pastBoard, rows, slotGroups, now: shownMs },
    pastBoard,
  };
}
