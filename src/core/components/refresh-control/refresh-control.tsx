import type { ReactNode } from 'react';
import { RefreshControl } from 'react-native';

import { useAppTheme } from '../../theme/theme-context';
import type { PullToRefreshProps } from './refresh-control.types';

/** A phone pulls, or uses the timestamp's accessibility action. */
export const NEEDS_REFRESH_BUTTON: boolean = false;

export function PullToRefresh({
  isRefreshing,
  ...controlProps
}: PullToRefreshProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing}
      tintColor={colors.text}
      colors={[colors.inverseText]}
      progressBackgroundColor={colors.text}
    />
  );
}
