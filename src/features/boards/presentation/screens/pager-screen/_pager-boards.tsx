import { memo, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Pager } from '@/core/components/pager/pager';
import { useColumnCount } from '@/core/theme/theme-context';
import { useDependencies } from '@/dependencies';
import {
  getSavedStopName,
  type SavedStop,
  type SavedStopList,
} from '@/features/saved-stops/domain/saved-stop';

import { BoardView } from '../../components/board-view';
import { PagerFooter } from './_pager-footer';

interface PagerBoardProps {
  readonly stop: SavedStop;
  readonly isVisible: boolean;
}

const PagerBoard = memo(function PagerBoard({
  stop,
  isVisible,
}: PagerBoardProps): ReactNode {
  const { savedStopsStore } = useDependencies();
  return (
    <BoardView
      location={stop.location}
      label={stop.label}
      headingLevel={1}
      isVisible={isVisible}
      filter={stop.filter}
      onFilterChange={(filter) =>
        void savedStopsStore.setStopFilter(stop.id, filter)
      }
    />
  );
});

/**
 * One page per saved stop, or per row of stops on a wide screen. Only the
 * current and adjacent pages are mounted, so only they poll.
 */
export function PagerBoards({
  stops,
}: {
  readonly stops: SavedStopList;
}): ReactNode {
  const { currentPageStore } = useDependencies();
  const currentStopId = useStore(currentPageStore, (state) => state.stopId);
  const columnCount = useColumnCount();
  const pages = Array.from(
    { length: Math.ceil(stops.length / columnCount) },
    (_, index) => stops.slice(index * columnCount, (index + 1) * columnCount)
  );
  const pageIndex = Math.max(
    0,
    pages.findIndex((page) => page.some(({ id }) => id === currentStopId))
  );
  // Adjacent pages mount after the current one has been drawn.
  const deferredIndex = useDeferredValue(pageIndex, Infinity);

  function selectPage(index: number): void {
    const stop = pages[index]?.[0];
    if (stop) currentPageStore.selectStop(stop.id);
  }

  return (
    <>
      <Pager
        key={pages.length}
        pageIndex={pageIndex}
        onPageChange={selectPage}
        pages={pages.map(
          (page, index) =>
            (index === pageIndex || Math.abs(index - deferredIndex) <= 1) && (
              <View key={index} style={styles.page}>
                {page.map((stop) => (
                  <PagerBoard
                    key={stop.id}
                    stop={stop}
                    isVisible={index === pageIndex}
                  />
                ))}
              </View>
            )
        )}
      />
      <PagerFooter
        pageNames={pages.map((page) => page.map(getSavedStopName).join(', '))}
        pageIndex={pageIndex}
        onPageChange={selectPage}
      />
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
});
