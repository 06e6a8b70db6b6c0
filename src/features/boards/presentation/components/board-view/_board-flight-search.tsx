import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { TextField } from '@/core/components/text-field';
import { strings } from '@/core/i18n/strings';

const MAX_QUERY_LENGTH = 60;

interface BoardFlightSearchProps {
  /** Undefined while the search is closed. */
  readonly query: string | undefined;
  readonly onQueryChange: (query: string | undefined) => void;
}

export function BoardFlightSearchButton({
  query,
  onQueryChange,
}: BoardFlightSearchProps): ReactNode {
  const isOpen = query !== undefined;
  return (
    <IconButton
      icon={isOpen ? X : Search}
      size="m"
      label={
        isOpen ? strings.boards.closeFlightSearch : strings.boards.findFlight
      }
      onPress={() => onQueryChange(isOpen ? undefined : '')}
    />
  );
}

export function BoardFlightSearchField({
  query,
  onQueryChange,
}: BoardFlightSearchProps): ReactNode {
  if (query === undefined) return null;
  return (
    <TextField
      autoFocus
      icon={Search}
      label={strings.boards.findFlight}
      placeholder={strings.boards.findFlightPlaceholder}
      maxLength={MAX_QUERY_LENGTH}
      enterKeyHint="search"
      value={query}
      onChangeText={onQueryChange}
    />
  );
}
