import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';

import { Notice } from '@/core/components/notice';
import { strings } from '@/core/i18n/strings';
import type { PolledState } from '@/core/polling/polled-store';
import { useIsLocationWithdrawn } from '@/features/locations/presentation/hooks/use-is-location-withdrawn';

import type { BoardSnapshot } from '../../../domain/board-snapshot';
import { OfflineNotice } from '../freshness';

interface BoardNoticeProps {
  readonly locationId: string;
  readonly state: PolledState<BoardSnapshot>;
  readonly isVisible: boolean;
}

/** Says why the board is not being updated. */
export function BoardNotice({
  locationId,
  state: { value, error },
  isVisible,
}: BoardNoticeProps): ReactNode {
  const isMissingFromIndex = useIsLocationWithdrawn(
    locationId,
    value?.fetchedAt
  );
  if (!error) return null;
  const withdrawnNotice = (
    <Notice
      icon={MapPinOff}
      title={strings.boards.withdrawnTitle}
      message={strings.boards.withdrawnMessage}
      isAnnounced={isVisible}
    />
  );
  if (error.messageKey === 'unknownLocation') return value && withdrawnNotice;
  return (
    <>
      {value && (
        <OfflineNotice
          fetchedAt={value.fetchedAt}
          error={error}
          isAnnounced={isVisible}
        />
      )}
      {isMissingFromIndex && withdrawnNotice}
    </>
  );
}
