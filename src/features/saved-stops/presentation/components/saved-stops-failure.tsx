import type { ReactNode } from 'react';

import { MessageView } from '@/core/components/message-view';
import { strings } from '@/core/i18n/strings';
import { useDependencies } from '@/dependencies';

export function SavedStopsFailure({
  header,
}: {
  readonly header?: ReactNode;
}): ReactNode {
  const { savedStopsStore } = useDependencies();
  return (
    <MessageView
      header={header}
      title={strings.boards.savedStopsFailedTitle}
      message={strings.boards.savedStopsFailedMessage}
      actions={[
        {
          label: strings.common.retry,
          onPress: () => void savedStopsStore.loadValue(),
        },
      ]}
    />
  );
}
