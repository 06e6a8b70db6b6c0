import {
  type CSSProperties,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';

import { useMouseDrag } from './_use-mouse-drag';
import type { PagerProps } from './pager.types';

export const NEEDS_PAGE_BUTTONS = window.matchMedia('(hover: hover)').matches;

const PAGE_STEPS: Readonly<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowRight: 1,
};

function getScrolledIndex(scroller: HTMLElement): number {
  return Math.round(scroller.scrollLeft / scroller.clientWidth);
}

/** A scroll-snap pager that follows touch, a mouse drag and the arrow keys. */
export function Pager({
  pages,
  pageIndex,
  onPageChange,
}: PagerProps): ReactNode {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const widthRef = useRef(0);
  const dragHandlers = useMouseDrag();

  // A hidden screen has no width, and loses its scroll position.
  useLayoutEffect(() => {
    const scroller = scrollerRef.current;
    if (!scroller) return;
    const alignScroller = (): void => {
      if (
        widthRef.current !== scroller.clientWidth ||
        getScrolledIndex(scroller) !== pageIndex
      ) {
        widthRef.current = scroller.clientWidth;
        scroller.scrollLeft = pageIndex * scroller.clientWidth;
      }
    };
    const observer = new ResizeObserver(alignScroller);
    observer.observe(scroller);
    return () => observer.disconnect();
  }, [pageIndex]);

  useEffect(() => {
    function handleKeyDown({
      key,
      altKey,
      metaKey,
      target,
    }: KeyboardEvent): void {
      const nextIndex = pageIndex + (PAGE_STEPS[key] ?? NaN);
      const isHandledElsewhere =
        altKey ||
        metaKey ||
        (target instanceof Element && target.closest('input, [aria-modal]'));
      if (
        nextIndex in pages &&
        scrollerRef.current?.clientWidth &&
        !isHandledElsewhere
      ) {
        onPageChange(nextIndex);
      }
    }
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, [pages, pageIndex, onPageChange]);

  function handleScroll(scroller: HTMLElement): void {
    const scrolledIndex = getScrolledIndex(scroller);
    const isResizing = scroller.clientWidth !== widthRef.current;
    if (!isResizing && scrolledIndex in pages && scrolledIndex !== pageIndex) {
      onPageChange(scrolledIndex);
    }
  }

  return (
    <div
      ref={scrollerRef}
      data-testid="pager"
      onScroll={(event) => handleScroll(event.currentTarget)}
      {...dragHandlers}
      style={SCROLLER_STYLE}
    >
      {pages.map((page, index) => (
        <div
          key={index}
          inert={index !== pageIndex}
          aria-hidden={index !== pageIndex}
          style={PAGE_STYLE}
        >
          {page}
        </div>
      ))}
    </div>
  );
}

const SCROLLER_STYLE: CSSProperties = {
  display: 'flex',
  flex: 1,
  minHeight: 0,
  overflow: 'auto hidden',
  overscrollBehaviorX: 'contain',
  scrollSnapType: 'x mandatory',
  scrollbarWidth: 'none',
  userSelect: 'none',
};

const PAGE_STYLE: CSSProperties = {
  display: 'flex',
  flex: '0 0 100%',
  contain: 'strict',
  scrollSnapAlign: 'start',
  scrollSnapStop: 'always',
};
