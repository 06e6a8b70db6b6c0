import { type ReactNode, type TouchEvent, useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { strings } from '../../i18n/strings';
import { LAYOUT } from '../../theme/theme';
import { useAppTheme } from '../../theme/theme-context';
import type { PullToRefreshProps } from './refresh-control.types';

export const NEEDS_REFRESH_BUTTON = true;

const TRIGGER_HEIGHT = LAYOUT.touchTargetSize;
/** The indicator moves by this fraction of the finger's distance. */
const PULL_RATIO = 0.5;

/** react-native-web's RefreshControl has no gesture, so this one reads touches. */
export function PullToRefresh({
  isRefreshing,
  onRefresh,
  children,
}: PullToRefreshProps): ReactNode {
  const { colors } = useAppTheme();
  const startRef = useRef<{ clientX: number; clientY: number }>(undefined);
  const [pullHeight, setPullHeight] = useState(0);

  function getPullHeight({ changedTouches }: TouchEvent): number {
    const start = startRef.current;
    const touch = changedTouches[0];
    if (!start || !touch) return 0;
    const distance = touch.clientY - start.clientY;
    const isDownward = distance > Math.abs(touch.clientX - start.clientX);
    return isDownward ? Math.min(distance * PULL_RATIO, 2 * TRIGGER_HEIGHT) : 0;
  }

  const height = isRefreshing ? TRIGGER_HEIGHT : pullHeight;
  return (
    <div
      onTouchStart={({ currentTarget, touches }) => {
        const isAtTop = (currentTarget.lastElementChild?.scrollTop ?? 0) <= 0;
        startRef.current = isAtTop ? touches[0] : undefined;
      }}
      onTouchMove={(event) => setPullHeight(getPullHeight(event))}
      onTouchEnd={(event) => {
        if (getPullHeight(event) >= TRIGGER_HEIGHT) onRefresh();
        setPullHeight(0);
      }}
      onTouchCancel={() => setPullHeight(0)}
      style={{
        display: 'flex',
        flexDirection: 'column',
        flex: 1,
        minHeight: 0,
      }}
    >
      {height > 0 && (
        <ActivityIndicator
          aria-label={strings.common.loading}
          color={colors.text}
          animating={isRefreshing}
          hidesWhenStopped={false}
          style={{
            height,
            overflow: 'hidden',
            opacity: height / TRIGGER_HEIGHT,
          }}
        />
      )}
      {children}
    </div>
  );
}
