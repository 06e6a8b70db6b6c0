import Clock from 'lucide-react-native/icons/clock';
import ListFilter from 'lucide-react-native/icons/list-filter';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { LoadingRows } from '@/core/components/loading-rows';
import { Message } from '@/core/components/message-view';
import { getErrorText } from '@/core/errors/app-error';
import { strings } from '@/core/i18n/strings';
import type { PolledState } from '@/core/polling/polled-store';

import type { BoardSnapshot } from '../../../domain/board-snapshot';
import { useIsStale } from '../../stores/use-freshness';
import type { BoardFilterProps } from './_board-filter';

const text = strings.boards;

interface BoardEmptyStateProps extends BoardFilterProps {
  readonly state: PolledState<BoardSnapshot>;

  readonly isSearching: boolean;
  readonly onRetry: () => void;
}

/** Says why the board has no rows. */
export function BoardEmptyState({
  state,
  isSearching,
  filter,
  onFilterChange,
  onRetry,
}: BoardEmptyStateProps): ReactNode {
  const { value: snapshot, error } = state;
  const isOutdated =
    useIsStale(snapshot?.fetchedAt ?? '') || error !== undefined;
  // An outdated empty board says nothing about the next two hours.
  if (!snapshot || (isOutdated && snapshot.departures.length === 0)) {
    if (!error) return <LoadingRows />;
    return error.messageKey === 'unknownLocation' ? (
      <Message
        icon={MapPinOff}
        title={text.withdrawnTitle}
        message={text.withdrawnMessage}
      />
    ) : (
      <Message
        icon={WifiOff}
        title={text.loadFailed}
        message={getErrorText(error)}
        actions={[{ label: strings.common.retry, onPress: onRetry }]}
      />
    );
  }
  const { departures, windowMinutes } = snapshot;
  if (isSearching) {
    return (
      <Message
        icon={SearchX}
        title={text.noFlightTitle}
        message={text.noFlightMessage(windowMinutes)}
      />
    );
  }
  if (filter?.kind === 'callingPoint' || departures.length > 0) {
    return (
      <Message
        icon={ListFilter}
        title={text.filteredEmptyTitle}
        message={text.filteredEmptyMessage}
        actions={[
          { label: text.showAll, onPress: () => onFilterChange(undefined) },
        ]}
      />
    );
  }
  return (
    <Message
      icon={Clock}
      title={text.noDepartures(windowMinutes)}
      message={text.noDeparturesMessage}
    />
  );
}
