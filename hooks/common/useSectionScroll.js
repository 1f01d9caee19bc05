import { useRef } from 'react';

/**
 * Scrolls a Page to one of its sections. `scrollRef` goes on the Page, `contentRef` on a View around
 * all of its content, and `registerSection(key)` is the ref of each section's View.
 */
export function useSectionScroll() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const sectionsRef = useRef(new Map());

  const registerSection = (key) => (view) => {
    sectionsRef.current.set(key, view);
  };

  function scrollToSection(key) {
    sectionsRef.current
      .get(key)
      ?.measureLayout(contentRef.current, (x, y) => scrollRef.current.scrollTo({ y }));
  }

  return { scrollRef, contentRef, registerSection, scrollToSection };
}
