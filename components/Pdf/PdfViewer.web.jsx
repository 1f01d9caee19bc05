import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, GAP } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { usePdfPages } from '../../hooks/common/usePdfPages.web';
import { PdfPageCanvas } from './PdfPageCanvas.web';
import { MIN_SCALE, PdfToolbar } from './PdfToolbar';

// Only pages this close to the current one have a canvas, which bounds memory for a long PDF.
const RENDERED_PAGE_DISTANCE = 3;
const SCROLLER_STYLE = { position: 'absolute', inset: 0, overflowX: 'auto', overflowY: 'scroll' };

/** `uri` is a blob: URL. */
export function PdfViewer({ uri, onError }) {
  const { edge, fieldEdge } = usePalette();
  const pages = usePdfPages(uri, onError);
  const [scale, setScale] = useState(MIN_SCALE);
  const [pageWidth, setPageWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const scrollerRef = useRef(null);
  const scrollFractionRef = useRef(0);

  // Zooming resizes the pages. This keeps the same line at the top.
  useLayoutEffect(() => {
    const scroller = scrollerRef.current;
    scroller.scrollTo({ top: scrollFractionRef.current * scroller.scrollHeight });
  }, [scale]);

  function handleScroll({ currentTarget: scroller }) {
    const { scrollTop, scrollHeight, clientHeight } = scroller;
    scrollFractionRef.current = scrollTop / scrollHeight;
    // The reference line moves down the view as it scrolls, so it reaches the first and last pages.
    const referenceY = (scrollTop / Math.max(1, scrollHeight - clientHeight)) * scrollHeight;
    const pageElements = [...scroller.firstChild.children];
    setPageIndex(
      Math.max(
        0,
        pageElements.findLastIndex((element) => element.offsetTop <= referenceY),
      ),
    );
  }

  return (
    <>
      <View style={[styles.frame, { backgroundColor: edge, borderColor: fieldEdge }]}>
        <div
          ref={scrollerRef}
          role="document"
          aria-label="PDF"
          tabIndex={0}
          onScroll={handleScroll}
          style={SCROLLER_STYLE}
        >
          <View
            onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
            style={[styles.pages, { width: `${scale * 100}%` }]}
          >
            {pages.map((page, index) => {
              const { width, height } = page.getViewport({ scale: 1 });
              const isRendered =
                pageWidth > 0 && Math.abs(index - pageIndex) <= RENDERED_PAGE_DISTANCE;
              return (
                <View key={page.pageNumber} style={[styles.page, { aspectRatio: width / height }]}>
                  {isRendered && (
                    <PdfPageCanvas page={page} scale={pageWidth / width} onError={onError} />
                  )}
                </View>
              );
            })}
          </View>
        </div>
      </View>
      <PdfToolbar
        pageNumber={pageIndex + 1}
        pageCount={pages.length}
        scale={scale}
        onScaleChange={setScale}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: CORNER.well, borderWidth: 1, overflow: 'hidden' },
  pages: { gap: GAP.sm },
  page: { backgroundColor: 'white' },
});
