import { useMemo, useState } from 'react';
import { compareByName } from '../../rules/collections';
import { createCoverageLookup } from '../../rules/coverage';

/** The selected floor and post of a StaffingMap, with each post's coverage at `now`. */
export function useStaffingMap({ floors, slotGroups, ownPostId, now }) {
  const [floorId, setFloorId] = useState(null);
  const [postId, setPostId] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const floor =
    floors.find(({ id }) => id === floorId) ??
    floors.find(({ posts }) => posts.some(({ id }) => id === ownPostId)) ??
    floors[0];

  const posts = useMemo(() => {
    const getCoverage = slotGroups && createCoverageLookup(slotGroups, now);
    return (floor?.posts ?? [])
      .map((post) => ({ ...post, coverage: getCoverage?.(post.id), isOwn: post.id === ownPostId }))
      .sort((a, b) => b.isOwn - a.isOwn || compareByName(a, b));
  }, [floor, slotGroups, ownPostId, now]);

  function openPost(id) {
    setPostId(id);
    setIsSheetOpen(true);
  }

  return {
    floor,
    posts,
    // Outlives the sheet, so that a post chosen from the list can be found on the plan.
    highlightedPostId: postId,
    openedPost: isSheetOpen && posts.find(({ id }) => id === postId),
    selectFloor: setFloorId,
    openPost,
    closePost: () => setIsSheetOpen(false),
  };
}
