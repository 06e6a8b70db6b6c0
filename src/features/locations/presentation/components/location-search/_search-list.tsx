import type { Location, Mode } from '@rightaway/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard } from 'react-native';

import { listStyles, RowSeparator } from '@/core/components/list-row';
import type { strings } from '@/core/i18n/strings';
import { LAYOUT } from '@/core/theme/theme';

import { LocationRow } from '../location-row';

/** Mounting the list and a screenful of rows at once would be a long task. */
const FIRST_RENDER_ROW_COUNT = 3;

type Scopes = typeof strings.locations.scopes;

export interface SearchContentProps {
  readonly text: Scopes[keyof Scopes];
  readonly mode: Mode | undefined;
  readonly onSelect: (location: Location) => void;
}

interface SearchListProps extends Pick<SearchContentProps, 'onSelect'> {
  /** A new array scrolls the list to its top. */
  readonly locations: readonly Location[];
  readonly footer?: ReactElement;
}

export function SearchList({
  locations,
  footer,
  onSelect,
}: SearchListProps): ReactNode {
  const listRef = useRef<FlashListRef<Location>>(null);
  useEffect(
    () => listRef.current?.scrollToTop({ animated: false }),
    [locations]
  );
  const [isFirstRender, setIsFirstRender] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsFirstRender(false));
    return () => clearTimeout(timeout);
  }, []);

  return (
    <FlashList
      ref={listRef}
      testID="location-list"
      data={
        isFirstRender ? locations.slice(0, FIRST_RENDER_ROW_COUNT) : locations
      }
      // With index keys, a keystroke updates each row in place.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) => (
        <LocationRow location={item} onSelect={onSelect} />
      )}
      drawDistance={LAYOUT.rowHeight * 2}
      ItemSeparatorComponent={RowSeparator}
      ListFooterComponent={footer}
      contentContainerStyle={listStyles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // On web, `keyboardDismissMode` would also blur the field on scrollToTop.
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}
