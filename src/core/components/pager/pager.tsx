import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from './pager.types';

/** A phone swipes, or uses the page control's accessibility actions. */
export const NEEDS_PAGE_BUTTONS: boolean = false;

const MIN_SWIPE_DISTANCE = 10;

export function Pager({
  pages,
  pageIndex,
  onPageChange,
}: PagerProps): ReactNode {
  const pagerRef = useRef<PagerView>(null);
  const [initialIndex] = useState(pageIndex);
  const nativeIndexRef = useRef(pageIndex);
  const hasSelectionEventRef = useRef(false);
  const isSwipingRef = useRef(false);
  const touchStartRef = useRef({ pageX: 0, pageY: 0 });

  useEffect(() => {
    if (nativeIndexRef.current === pageIndex) return;
    nativeIndexRef.current = pageIndex;
    pagerRef.current?.setPageWithoutAnimation(pageIndex);
  }, [pageIndex]);

  function reportPage(position: number): void {
    if (nativeIndexRef.current === position) return;
    nativeIndexRef.current = position;
    onPageChange(position);
  }

  /** Android's pager does not cancel the press under a swipe, so the page does. */
  function isHorizontalMove({ nativeEvent }: GestureResponderEvent): boolean {
    const { pageX, pageY } = touchStartRef.current;
    return (
      Math.abs(nativeEvent.pageX - pageX) >
      Math.max(MIN_SWIPE_DISTANCE, Math.abs(nativeEvent.pageY - pageY))
    );
  }

  function handlePageSelected(position: number): void {
    // The native view reports its initial page, possibly after `pageIndex` changed.
    const isInitialEvent =
      !hasSelectionEventRef.current && position === initialIndex;
    hasSelectionEventRef.current = true;
    if (!isInitialEvent) {
      reportPage(position);
    } else if (position !== pageIndex) {
      pagerRef.current?.setPageWithoutAnimation(pageIndex);
    }
  }

  return (
    <PagerView
      ref={pagerRef}
      testID="pager"
      initialPage={initialIndex}
      keyboardDismissMode="on-drag"
      onPageSelected={(event) => handlePageSelected(event.nativeEvent.position)}
      onPageScrollStateChanged={({ nativeEvent: { pageScrollState } }) => {
        if (pageScrollState !== 'settling') {
          isSwipingRef.current = pageScrollState === 'dragging';
        }
      }}
      // Android selects a page only at rest, which quick swipes do not reach.
      onPageScroll={({ nativeEvent: { position, offset } }) => {
        if (isSwipingRef.current) reportPage(Math.round(position + offset));
      }}
      style={{ flex: 1 }}
    >
      {pages.map((page, index) => (
        <View
          key={index}
          aria-hidden={index !== pageIndex}
          onTouchStart={({ nativeEvent: { pageX, pageY } }) => {
            touchStartRef.current = { pageX, pageY };
          }}
          onMoveShouldSetResponderCapture={isHorizontalMove}
        >
          {page}
        </View>
      ))}
    </PagerView>
  );
}
