import { useEffect, useRef } from 'react';

/**
 * Scrolls a SectionList to a View in it, once each time `isRevealed` becomes true. `listRef` goes on
 * the list and `targetProps` on the View, which must not be sticky.
 */
export function useScrollOnReveal(isRevealed) {
  const listRef = useRef(null);
  const targetRef = useRef(null);
  const hasScrolledRef = useRef(false);

  useEffect(() => {
    if (!isRevealed) hasScrolledRef.current = false;
  }, [isRevealed]);

  // Not scrollToLocation, which throws for a cell that the list has not measured yet.
  function scrollToTarget() {
    if (hasScrolledRef.current || !targetRef.current) return;
    hasScrolledRef.current = true;
    const scrollView = listRef.current.getScrollResponder();
    targetRef.current.measureLayout(scrollView.getInnerViewRef(), (x, y) =>
      scrollView.scrollTo({ y }),
    );
  }

  return { listRef, targetProps: { ref: targetRef, onLayout: scrollToTarget } };
}
