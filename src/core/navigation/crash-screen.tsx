import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { MessageView } from '../components/message-view';
import { ScreenContainer } from '../components/screen';
import { Wordmark } from '../components/wordmark';
import { strings } from '../i18n/strings';

/** The error boundary's screen. Retry remounts the app from its stored data. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ScreenContainer>
      <MessageView
        header={<Wordmark />}
        title={strings.common.crashTitle}
        message={strings.common.crashMessage}
        actions={[{ label: strings.common.retry, onPress: () => void retry() }]}
      />
    </ScreenContainer>
  );
}
