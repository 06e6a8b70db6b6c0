import type { ReactNode } from 'react';

import { MessageView } from '../components/message-view';
import { ScreenContainer } from '../components/screen';
import { Wordmark } from '../components/wordmark';
import { strings } from '../i18n/strings';
import { navigateHome } from './navigate-back';

export function NotFoundScreen(): ReactNode {
  return (
    <ScreenContainer>
      <MessageView
        header={<Wordmark />}
        title={strings.common.notFoundTitle}
        message={strings.common.notFoundMessage}
        actions={[{ label: strings.common.goHome, onPress: navigateHome }]}
      />
    </ScreenContainer>
  );
}
