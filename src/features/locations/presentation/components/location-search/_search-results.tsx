import {
  DEFAULT_RESULT_LIMIT,
  type LocationIndex,
} from '@rightaway/location-index';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { MessageView } from '@/core/components/message-view';
import { strings } from '@/core/i18n/strings';
import { SPACING } from '@/core/theme/theme';

import { type SearchContentProps, SearchList } from './_search-list';

interface SearchResultsProps extends SearchContentProps {
  readonly index: LocationIndex;
  readonly query: string;
}

export const SearchResults = memo(function SearchResults({
  index,
  query,
  mode,
  text,
  onSelect,
}: SearchResultsProps): ReactNode {
  const locations = useMemo(
    () => index.searchLocations(query, { mode }),
    [index, query, mode]
  );
  const resultCount = locations.length;
  const limitNote = (
    <AppText variant="detail" color="secondaryText" style={styles.limitNote}>
      {text.resultLimit(resultCount)}
    </AppText>
  );
  return (
    <>
      <AppText aria-live="polite" style={styles.screenReaderOnly}>
        {strings.locations.resultCount(resultCount)}
      </AppText>
      {resultCount === 0 ? (
        <MessageView
          icon={SearchX}
          title={text.noMatchTitle}
          message={text.noMatchMessage(mode !== undefined)}
        />
      ) : (
        <SearchList
          locations={locations}
          footer={resultCount === DEFAULT_RESULT_LIMIT ? limitNote : undefined}
          onSelect={onSelect}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  limitNote: { padding: SPACING.l, textAlign: 'center' },
  screenReaderOnly: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
  },
});
