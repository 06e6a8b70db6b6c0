import ClockAlert from 'lucide-react-native/icons/clock-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Message } from '@/core/components/message-view';
import { Notice } from '@/core/components/notice';
import { type AppError, getErrorText } from '@/core/errors/app-error';
import { strings } from '@/core/i18n/strings';
import { navigateHome } from '@/core/navigation/navigate-back';

import { OfflineNotice } from '../../components/freshness';

interface ServiceErrorProps {
  readonly error: AppError;
  /** Set when earlier details are still on screen. */
  readonly fetchedAt: string | undefined;
  readonly onRetry: () => void;
}

export function ServiceError({
  error,
  fetchedAt,
  onRetry,
}: ServiceErrorProps): ReactNode {
  if (error.messageKey === 'serviceExpired') {
    const content = {
      icon: ClockAlert,
      title: getErrorText(error),
      message: strings.services.expiredMessage,
    };
    return fetchedAt ? (
      <Notice {...content} />
    ) : (
      <Message
        {...content}
        actions={[{ label: strings.common.goHome, onPress: navigateHome }]}
      />
    );
  }
  return fetchedAt ? (
    <OfflineNotice fetchedAt={fetchedAt} error={error} />
  ) : (
    <Message
      icon={WifiOff}
      title={strings.services.loadFailed}
      message={getErrorText(error)}
      actions={[{ label: strings.common.retry, onPress: onRetry }]}
    />
  );
}
