import { useMemo, useState } from 'react';
import { eventPreChecksQuery, preCheckQuery } from '../../services/api/preChecks';
import { listPostChecks } from '../../utils/preChecks';
import { createSearchMatcher } from '../../rules/search';
import { useNow } from '../common/useNow';
import { useEventQuery } from './useEventQuery';
import { useFilters } from './useFilters';
import { useSelectedEvent } from './useSelectedEvent';
import { useServerQuery } from '../data/useServerQuery';

export function usePreCheckStatus() {
  const selection = useSelectedEvent();
  const query = useEventQuery(eventPreChecksQuery, selection);
  const allPosts = useMemo(() => (query.data ? listPostChecks(query.data) : []), [query.data]);

  const { appliedFilters, ...filterState } = useFilters(selection.event?.id);
  const { status, searchText } = appliedFilters;
  const [selectedPostId, setSelectedPostId] = useState(null);
  const matchesSearch = createSearchMatcher(searchText);

  return {
    query,
    selection,
    now: useNow(),
    allPosts,
    posts: allPosts.filter(
      ({ state, postName, zoneName, floorLabel }) =>
        (!status || state === status) && matchesSearch(postName, zoneName, floorLabel),
    ),
    ...filterState,
    selectedPost: allPosts.find(({ postId }) => postId === selectedPostId),
    setSelectedPostId,
  };
}

/** The results of one of a post's `checks`: the latest until another is selected. */
export function usePreCheckResults(checks) {
  const [preCheckId, selectPreCheck] = useState(checks.at(-1).id);
  return { query: useServerQuery(preCheckQuery, { preCheckId }), preCheckId, selectPreCheck };
}
