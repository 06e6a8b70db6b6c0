import { formatUkTime, formatUkTimeWithSeconds } from '@rightaway/contract';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from '@/core/components/app-text';
import { Notice } from '@/core/components/notice';
import { type AppError, getErrorText } from '@/core/errors/app-error';
import { strings } from '@/core/i18n/strings';

import { useDatePrefix, useIsStale } from '../stores/use-freshness';

interface LastUpdatedProps extends AppTextProps {
  readonly fetchedAt: string;
}

export function LastUpdated({
  fetchedAt,
  ...textProps
}: LastUpdatedProps): ReactNode {
  const isStale = useIsStale(fetchedAt);
  const datePrefix = useDatePrefix(fetchedAt);
  return (
    <AppText
      variant="detail"
      color={isStale ? 'staleText' : 'text'}
      accessibilityHint={isStale ? strings.boards.outOfDate : undefined}
      {...textProps}
    >
      {strings.boards.lastUpdated(
        datePrefix + formatUkTimeWithSeconds(fetchedAt)
      )}
    </AppText>
  );
}

interface OfflineNoticeProps {
  readonly fetchedAt: string;
  readonly error: AppError;
}

export function OfflineNotice({
  fetchedAt,
  error,
}: OfflineNoticeProps): ReactNode {
  const datePrefix = useDatePrefix(fetchedAt);
  return (
    <Notice
      icon={WifiOff}
      title={strings.boards.offline(datePrefix + formatUkTime(fetchedAt))}
      message={error.status === undefined ? undefined : getErrorText(error)}
    />
  );
}
