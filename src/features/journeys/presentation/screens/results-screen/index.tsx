import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ButtonRow } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { listStyles, RowSeparator } from '@/core/components/list-row';
import { Screen } from '@/core/components/screen';
import { strings } from '@/core/i18n/strings';
import { NotFoundScreen } from '@/core/navigation/not-found-screen';
import { SPACING } from '@/core/theme/theme';
import { useDependencies } from '@/dependencies';

import {
  getAdjacentPage,
  type JourneyQuery,
  journeyQuerySchema,
} from '../../../domain/journey-query';
import { ResultsHeader } from './_results-header';
import { ResultsOption } from './_results-option';
import { ResultsStatus } from './_results-status';

const PAGE_DIRECTIONS = ['earlier', 'later'] as const;

function Results({ query }: { readonly query: JourneyQuery }): ReactNode {
  const { createJourneySearch } = useDependencies();
  const [store] = useState(() => createJourneySearch(query));
  const state = useStore(store);
  useEffect(() => void store.runSearch(), [store]);

  const repeatSearch = (): void => void store.runSearch();
  const options = state.status === 'ready' ? state.options : [];
  return (
    <Screen
      title={strings.journeys.resultsTitle}
      action={
        <IconButton
          icon={RefreshCw}
          label={strings.journeys.refresh}
          onPress={repeatSearch}
        />
      }
    >
      <FlashList
        data={options}
        renderItem={({ item }) => (
          <ResultsOption option={item} search={state} />
        )}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={
          <ResultsHeader request={state.request} options={options} />
        }
        ListEmptyComponent={
          <ResultsStatus state={state} onRetry={repeatSearch} />
        }
        ListFooterComponent={
          options.length === 0 ? null : (
            <ButtonRow
              buttons={PAGE_DIRECTIONS.map((direction) => ({
                label: strings.journeys[direction],
                variant: 'outlined',
                onPress: () =>
                  router.setParams(getAdjacentPage(options, direction)),
              }))}
            />
          )
        }
        ListFooterComponentStyle={styles.footer}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listStyles.content}
      />
    </Screen>
  );
}

/** The link holds the whole query, so the screen survives a reload. */
export function ResultsScreen(): ReactNode {
  const { data: query } = journeyQuerySchema.safeParse(useLocalSearchParams());
  return query ? (
    <Results key={JSON.stringify(query)} query={query} />
  ) : (
    <NotFoundScreen />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.m },
});
