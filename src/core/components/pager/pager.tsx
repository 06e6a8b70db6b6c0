import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from './pager.types';

/** A phone swipes, or uses the page control's accessibility actions. */
export const NEEDS_PAGE_BUTTONS: boolean = false;

export function Pager({
  pages,
  pageIndex,
  onPageChange,
}: PagerProps): ReactNode {
  const pagerRef = useRef<PagerView>(null);
  const [initialIndex] = useState(pageIndex);
  const nativeIndexRef = useRef(pageIndex);
  const hasSelectionEventRef = useRef(false);

  useEffect(() => {
    if (nativeIndexRef.current === pageIndex) return;
    nativeIndexRef.current = pageIndex;
    pagerRef.current?.setPageWithoutAnimation(pageIndex);
  }, [pageIndex]);

  function handlePageSelected(position: number): void {
    // The native view reports its initial page, possibly after `pageIndex` changed.
    const isInitialEvent =
      !hasSelectionEventRef.current && position === initialIndex;
    hasSelectionEventRef.current = true;
    if (isInitialEvent) {
      if (position !== pageIndex)
        pagerRef.current?.setPageWithoutAnimation(pageIndex);
      return;
    }
    nativeIndexRef.current = position;
    onPageChange(position);
  }

  return (
    <PagerView
      ref={pagerRef}
      testID="pager"
      initialPage={initialIndex}
      keyboardDismissMode="on-drag"
      onPageSelected={(event) => handlePageSelected(event.nativeEvent.position)}
      style={{ flex: 1 }}
    >
      {pages.map((page, index) => (
        <View key={index} aria-hidden={index !== pageIndex}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}
