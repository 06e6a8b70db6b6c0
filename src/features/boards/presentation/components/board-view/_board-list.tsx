import type { Departure, Location } from '@rightaway/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';

import { listStyles, RowSeparator } from '@/core/components/list-row';
import { PullToRefresh } from '@/core/components/refresh-control/refresh-control';
import type { RefreshProps } from '@/core/components/refresh-control/refresh-control.types';
import { strings } from '@/core/i18n/strings';
import { LAYOUT } from '@/core/theme/theme';
import { useDependencies } from '@/dependencies';

import type { BoardFilter } from '../../../domain/board-filter';
import type { BoardSnapshot } from '../../../domain/board-snapshot';
import { listMatchingCodeshares } from '../../../domain/find-flights';
import { useIsStale } from '../../stores/use-freshness';
import { ColumnHeadings, DepartureRow } from '../departure-row';
import { BoardMessages } from './_board-messages';

interface BoardListProps extends RefreshProps {
  readonly location: Location;
  readonly snapshot: BoardSnapshot | undefined;
  /** The snapshot's rows that match `filter` or `searchText`. */
  readonly departures: readonly Departure[];
  readonly filter: BoardFilter | undefined;
  readonly searchText: string;
  readonly heading: ReactNode;
  readonly emptyState: ReactElement;
}

function getRowKey({ serviceId }: Departure): string {
  return serviceId;
}

/** Under a calling point filter, the reason can be that the call is cancelled. */
function getRowNote(
  departure: Departure,
  { searchText, filter }: Pick<BoardListProps, 'searchText' | 'filter'>
): string | undefined {
  const codeshares = listMatchingCodeshares(departure, searchText);
  if (codeshares.length > 0) return strings.boards.codeshares(codeshares);
  return filter?.kind === 'callingPoint'
    ? departure.disruptionReason
    : undefined;
}

export function BoardList({
  location,
  snapshot,
  departures,
  filter,
  searchText,
  heading,
  emptyState,
  isRefreshing,
  onRefresh,
}: BoardListProps): ReactNode {
  const { serviceStores } = useDependencies();
  const { fetchedAt = '', platformRecords, messages = [] } = snapshot ?? {};
  const isStale = useIsStale(fetchedAt);
  const listRef = useRef<FlashListRef<Departure>>(null);
  const [isAtTop, setIsAtTop] = useState(true);

  const selectionKey = JSON.stringify([filter, searchText]);
  useEffect(() => listRef.current?.scrollToTop(), [selectionKey]);

  const openService = useCallback(
    (departure: Departure) => {
      const { mode, serviceId } = departure;
      serviceStores.getStore({ mode, serviceId }).setRowSummary({
        location,
        departure,
        fetchedAt,
        platformRecord: platformRecords?.[serviceId],
      });
      router.navigate({
        pathname: '/services/[mode]/[serviceId]',
        params: { mode, serviceId },
      });
    },
    [serviceStores, location, fetchedAt, platformRecords]
  );

  const renderRow = useCallback(
    ({ item }: { item: Departure }) => (
      <DepartureRow
        departure={item}
        isStale={isStale}
        previousPlatform={platformRecords?.[item.serviceId]?.previous}
        note={getRowNote(item, { searchText, filter })}
        onOpen={openService}
      />
    ),
    [searchText, filter, isStale, platformRecords, openService]
  );

  return (
    <FlashList
      ref={listRef}
      testID="departure-list"
      data={departures}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      // The list finds its anchor only among rendered rows, and a refresh shifts them.
      drawDistance={(isAtTop ? 2 : 12) * LAYOUT.rowHeight}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        <>
          {heading}
          <BoardMessages messages={messages} />
          {departures.length > 0 && <ColumnHeadings mode={location.mode} />}
        </>
      }
      ListEmptyComponent={emptyState}
      // At the top, anchoring to a row would hide an earlier row that a refresh adds.
      maintainVisibleContentPosition={{ disabled: isAtTop }}
      onScroll={(event) => setIsAtTop(event.nativeEvent.contentOffset.y <= 0)}
      refreshControl={
        <PullToRefresh isRefreshing={isRefreshing} onRefresh={onRefresh} />
      }
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={listStyles.content}
    />
  );
}
