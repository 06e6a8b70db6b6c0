import { formatUkTime, formatUkTimeWithSeconds } from '@rightaway/contract';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Notice } from '@/core/components/notice';
import { type AppError, getErrorText } from '@/core/errors/app-error';
import { strings } from '@/core/i18n/strings';

import { useDatePrefix, useIsStale } from '../stores/use-freshness';

interface LastUpdatedProps extends ViewProps {
  readonly fetchedAt: string;
}

/** The View holds the hint and actions, which VoiceOver ignores on a Text. */
export function LastUpdated({
  fetchedAt,
  ...viewProps
}: LastUpdatedProps): ReactNode {
  const isStale = useIsStale(fetchedAt);
  const datePrefix = useDatePrefix(fetchedAt);
  return (
    <View
      accessible
      accessibilityHint={isStale ? strings.boards.outOfDate : undefined}
      {...viewProps}
      style={{ flexShrink: 1 }}
    >
      <AppText variant="detail" color={isStale ? 'staleText' : 'text'}>
        {strings.boards.lastUpdated(
          datePrefix + formatUkTimeWithSeconds(fetchedAt)
        )}
      </AppText>
    </View>
  );
}

interface OfflineNoticeProps {
  readonly isAnnounced?: boolean;
  readonly fetchedAt: string;
  readonly error: AppError;
}

export function OfflineNotice({
  fetchedAt,
  error,
  isAnnounced,
}: OfflineNoticeProps): ReactNode {
  const datePrefix = useDatePrefix(fetchedAt);
  return (
    <Notice
      icon={WifiOff}
      isAnnounced={isAnnounced}
      title={strings.boards.offline(datePrefix + formatUkTime(fetchedAt))}
      message={error.status === undefined ? undefined : getErrorText(error)}
    />
  );
}
