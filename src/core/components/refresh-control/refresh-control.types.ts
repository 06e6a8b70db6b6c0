import type { ReactNode } from 'react';

export interface RefreshProps {
  readonly isRefreshing: boolean;
  readonly onRefresh: () => void;
}

/** For a list's `refreshControl` prop. The list supplies `children`. */
export interface PullToRefreshProps extends RefreshProps {
  readonly children?: ReactNode;
}
