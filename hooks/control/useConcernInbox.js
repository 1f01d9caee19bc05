import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { groupBy } from '../../rules/collections';
import { isAdmin } from '../../rules/roles';
import { eventConcernsQuery } from '../../services/api/concerns';
import { compareByPriority, filterConcerns, isUrgentAndUnresolved } from '../../utils/concerns';
import { listDistinctOptions } from '../../utils/filterOptions';
import { useIsWide } from '../common/useIsWide';
import { useNow } from '../common/useNow';
import { useEventQuery } from './useEventQuery';
import { useFilters } from './useFilters';
import { useSelectedEvent } from './useSelectedEvent';
import { useCurrentUser } from '../data/useCurrentUser';
import { useOpenConcerns } from './useOpenConcerns';

function summariseConcerns(concerns) {
  const counts = { open: 0, acknowledged: 0, resolved: 0, withdrawn: 0 };
  for (const { status } of concerns) counts[status] += 1;
  return {
    allConcerns: [...concerns].sort(compareByPriority),
    counts: { ...counts, urgent: concerns.filter(isUrgentAndUnresolved).length },
    categoryOptions: listDistinctOptions(concerns, 'category'),
    floorOptions: listDistinctOptions(concerns, 'floorLabel'),
  };
}

/** The tab's count covers every event, so the inbox says where the remainder is. */
function useOtherEvents(eventId) {
  const concerns = (useOpenConcerns() ?? []).filter((concern) => concern.eventId !== eventId);
  return [...groupBy(concerns, (concern) => concern.eventId)].map(([id, eventConcerns]) => ({
    id,
    name: eventConcerns[0].eventName,
    openCount: eventConcerns.length,
  }));
}

export function useConcernInbox() {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const selection = useSelectedEvent();
  const eventId = selection.event?.id;
  const query = useEventQuery(eventConcernsQuery, selection);
  const items = query.data?.items;
  const summary = useMemo(() => summariseConcerns(items ?? []), [items]);

  const { appliedFilters, ...filterState } = useFilters(eventId);
  const concerns = useMemo(
    () => filterConcerns(summary.allConcerns, appliedFilters),
    [summary, appliedFilters],
  );

  // Pins the first concern in the URL, so that a new arrival cannot replace the one being answered.
  const concernId = useRoute().params?.concernId;
  const defaultConcernId = isWide && !concernId ? concerns[0]?.id : undefined;
  useEffect(() => {
    if (defaultConcernId) navigation.setParams({ concernId: defaultConcernId });
  }, [defaultConcernId, navigation]);

  function selectEvent(newEventId) {
    selection.selectEvent(newEventId);
    navigation.setParams({ concernId: undefined });
  }

  function selectConcern({ id }) {
    if (isWide) navigation.setParams({ concernId: id });
    else navigation.navigate('ConcernDetail', { eventId, concernId: id });
  }

  return {
    ...summary,
    query,
    selection: { ...selection, selectEvent },
    otherEvents: useOtherEvents(eventId),
    canLogRadioCall: isAdmin(useCurrentUser()) && Boolean(eventId),
    now: useNow(),
    isWide,
    concerns,
    selectedConcern: isWide ? summary.allConcerns.find(({ id }) => id === concernId) : undefined,
    selectConcern,
    ...filterState,
  };
}
