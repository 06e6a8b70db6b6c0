import type { Location } from '@rightaway/contract';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactNode, useMemo, useState } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';

import { IconButton } from '@/core/components/icon-button';
import { strings } from '@/core/i18n/strings';
import { usePolledState } from '@/core/polling/use-polled-state';
import { LAYOUT, SPACING } from '@/core/theme/theme';
import { useTextScale } from '@/core/theme/theme-context';
import { useDependencies } from '@/dependencies';

import {
  applyBoardFilter,
  getCallingPointCode,
} from '../../../domain/board-filter';
import { findFlights } from '../../../domain/find-flights';
import { BoardEmptyState } from './_board-empty-state';
import {
  BoardFilterChip,
  BoardFilterEditor,
  type BoardFilterProps,
} from './_board-filter';
import {
  BoardFlightSearchButton,
  BoardFlightSearchField,
} from './_board-flight-search';
import { BoardHeading } from './_board-heading';
import { BoardList } from './_board-list';
import { BoardNotice } from './_board-notice';
import { useBatchedRows } from './_use-batched-rows';
import { usePlatformChangeAlert } from './_use-platform-change-alert';

/** On a screen shorter than this, in unscaled points, the heading scrolls too. */
const MIN_FIXED_HEADING_HEIGHT = 600;

interface BoardViewProps extends BoardFilterProps {
  readonly location: Location;
  readonly label?: string;
  readonly headingLevel: 1 | 2;
  /** False on a page beside the current one. */
  readonly isVisible: boolean;
}

/** One location's live board. It polls while it is mounted. */
export function BoardView({
  location,
  label,
  headingLevel,
  isVisible,
  filter,
  onFilterChange,
}: BoardViewProps): ReactNode {
  const { boardStores } = useDependencies();
  const { id: locationId, mode } = location;
  const callingPointCode = getCallingPointCode(filter);
  const store = useMemo(
    () => boardStores.getStore({ locationId, mode, callingPointCode }),
    [boardStores, locationId, mode, callingPointCode]
  );
  const state = usePolledState(store);
  usePlatformChangeAlert(store, { filter, isVisible });

  const [isEditingFilter, setIsEditingFilter] = useState(false);
  const [flightQuery, setFlightQuery] = useState<string>();
  const searchText = flightQuery?.trim() ?? '';
  const allDepartures = state.value?.departures;
  const departures = useMemo(
    // A flight search covers every terminal.
    () =>
      searchText
        ? findFlights(allDepartures ?? [], searchText)
        : applyBoardFilter(allDepartures ?? [], filter),
    [allDepartures, searchText, filter]
  );
  const renderedDepartures = useBatchedRows(departures, isVisible);

  // Not the window: a keyboard resizes that, which would remount the search field.
  const isHeadingFixed =
    Dimensions.get('screen').height / useTextScale() >=
    MIN_FIXED_HEADING_HEIGHT;
  const refreshBoard = (): void => void store.forceRefresh();
  const heading = (
    <View style={[styles.heading, isHeadingFixed && styles.fixedHeading]}>
      <BoardHeading
        location={location}
        label={label}
        headingLevel={headingLevel}
        state={state}
        onRefresh={refreshBoard}
      >
        {mode === 'air' && (
          <BoardFlightSearchButton
            query={flightQuery}
            onQueryChange={setFlightQuery}
          />
        )}
        <IconButton
          icon={ListFilter}
          label={strings.boards.filter}
          onPress={() => setIsEditingFilter(true)}
        />
      </BoardHeading>
      <BoardFlightSearchField
        query={flightQuery}
        onQueryChange={setFlightQuery}
      />
      {!searchText && (
        <BoardFilterChip filter={filter} onFilterChange={onFilterChange} />
      )}
      <BoardNotice
        locationId={locationId}
        state={state}
        isVisible={isVisible}
      />
    </View>
  );

  return (
    <View style={styles.board}>
      {isEditingFilter && (
        <BoardFilterEditor
          location={location}
          departures={allDepartures ?? []}
          filter={filter}
          onFilterChange={onFilterChange}
          onClose={() => setIsEditingFilter(false)}
        />
      )}
      {isHeadingFixed && heading}
      <BoardList
        location={location}
        snapshot={state.value}
        departures={renderedDepartures}
        searchText={searchText}
        filter={filter}
        heading={!isHeadingFixed && heading}
        emptyState={
          <BoardEmptyState
            state={state}

            isSearching={searchText !== ''}
            filter={filter}
            onFilterChange={onFilterChange}
            onRetry={refreshBoard}
          />
        }
        isRefreshing={state.isRefreshing}
        onRefresh={refreshBoard}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, maxWidth: LAYOUT.contentMaxWidth },
  heading: {
    gap: SPACING.xs,
    paddingTop: SPACING.m,
    paddingBottom: SPACING.xs,
  },
  fixedHeading: { paddingHorizontal: SPACING.s },
});
