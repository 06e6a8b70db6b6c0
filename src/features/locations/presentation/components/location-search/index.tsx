import type { Location, Mode } from '@rightaway/contract';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '@rightaway/location-index';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { listStyles } from '@/core/components/list-row';
import { LoadingRows } from '@/core/components/loading-rows';
import { MessageView } from '@/core/components/message-view';
import { TextField } from '@/core/components/text-field';
import { getErrorText } from '@/core/errors/app-error';
import { strings } from '@/core/i18n/strings';
import { SPACING } from '@/core/theme/theme';

import { useLocationIndex } from '../../hooks/use-location-index';
import { SearchHistory } from './_search-history';
import { SearchResults } from './_search-results';

interface LocationSearchProps {
  /** Selects the wording: all locations, or stations only. */
  readonly scope: keyof typeof strings.locations.scopes;
  readonly mode: Mode | undefined;
  readonly onSelect: (location: Location) => void;
  /** Controls between the field and the results. */
  readonly children?: ReactNode;
}

/** A search field above its results, or above recent locations while empty. */
export function LocationSearch({
  scope,
  mode,
  onSelect,
  children,
}: LocationSearchProps): ReactNode {
  const text = strings.locations.scopes[scope];
  const indexState = useLocationIndex();
  const [input, setInput] = useState('');
  // Not deferred: a tap could land on a row of the previous query, and
  // FlashList throws if React interrupts the render of a shorter list.
  const query = input.trim();
  const selectLocation = useCallback(
    (location: Location) => {
      Keyboard.dismiss();
      onSelect(location);
    },
    [onSelect]
  );

  function renderContent(): ReactNode {
    if (indexState.status === 'failed') {
      return (
        <MessageView
          icon={TriangleAlert}
          title={strings.locations.unavailableTitle}
          message={getErrorText(indexState.error)}
          actions={[{ label: strings.common.retry, onPress: indexState.retry }]}
        />
      );
    }
    const listProps = { text, mode, onSelect: selectLocation };
    if (query.length < MIN_QUERY_LENGTH)
      return <SearchHistory {...listProps} />;
    if (indexState.status === 'ready') {
      return (
        <SearchResults {...listProps} index={indexState.index} query={query} />
      );
    }
    return (
      <View style={listStyles.content}>
        <LoadingRows />
      </View>
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <TextField
          autoFocus
          icon={Search}
          label={text.fieldLabel}
          placeholder={text.placeholder}
          autoCapitalize="none"
          spellCheck={false}
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          value={input}
          onChangeText={setInput}
        />
        {children}
      </View>
      <View style={styles.content}>{renderContent()}</View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.s, padding: SPACING.s },
  content: { flex: 1, overflow: 'hidden' },
});
