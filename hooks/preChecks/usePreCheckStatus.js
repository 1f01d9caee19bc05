import { useMemo, useState } from 'react';
import { eventPreChecksQuery, preCheckQuery } from '../../services/api/preChecks';
import { listPostChecks } from '../../utils/preChecks';
import { createSearchMatcher } from '../../utils/text';
import { useNow } from '../common/useNow';
import { useSelectedEvent } from '../control/useSelectedEvent';
import { useServerQuery } from '../data/useServerQuery';

export function usePreCheckStatus() {
  const selection = useSelectedEvent();
  const eventId = selection.event?.id;
  const query = useServerQuery(eventPreChecksQuery, { eventId }, { enabled: Boolean(eventId) });
  const allPosts = useMemo(() => (query.data ? listPostChecks(query.data) : []), [query.data]);

  const [stateFilter, setStateFilter] = useState(null);
  const [searchText, setSearchText] = useState('');
  const [selectedPostId, setSelectedPostId] = useState(null);
  const matchesSearch = createSearchMatcher(searchText);

  return {
    query: eventId ? query : selection.query,
    selection,
    now: useNow(),
    allPosts,
    posts: allPosts.filter(
      ({ state, postName, zoneName, floorLabel }) =>
        (!stateFilter || state === stateFilter) && matchesSearch(postName, zoneName, floorLabel),
    ),
    stateFilter,
    setStateFilter,
    searchText,
    setSearchText,
    selectedPost: allPosts.find(({ postId }) => postId === selectedPostId),
    setSelectedPostId,
  };
}

/** The results of one of a post's `checks`: the latest until another is selected. */
export function usePreCheckResults(checks) {
  const [preCheckId, selectPreCheck] = useState(checks.at(-1).id);
  return { query: useServerQuery(preCheckQuery, { preCheckId }), preCheckId, selectPreCheck };
}
