import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';

import { Notice } from '@/core/components/notice';
import { strings } from '@/core/i18n/strings';
import type { PolledState } from '@/core/polling/polled-store';

import type { BoardSnapshot } from '../../../domain/board-snapshot';
import { OfflineNotice } from '../freshness';

interface BoardNoticeProps {
  readonly state: PolledState<BoardSnapshot>;
  readonly isWithdrawn: boolean;
}

/** Says why the cached rows are not being updated. */
export function BoardNotice({
  state,
  isWithdrawn,
}: BoardNoticeProps): ReactNode {
  if (state.status !== 'failed' || !state.value) return null;
  return isWithdrawn ? (
    <Notice
      icon={MapPinOff}
      title={strings.boards.withdrawnTitle}
      message={strings.boards.withdrawnMessage}
    />
  ) : (
    <OfflineNotice fetchedAt={state.value.fetchedAt} error={state.error} />
  );
}
