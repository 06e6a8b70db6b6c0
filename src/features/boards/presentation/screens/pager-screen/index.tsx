import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { MessageView } from '@/core/components/message-view';
import { ScreenContainer } from '@/core/components/screen';
import { Wordmark } from '@/core/components/wordmark';
import { strings } from '@/core/i18n/strings';
import { SavedStopsFailure } from '@/features/saved-stops/presentation/components/saved-stops-failure';
import { useSavedStops } from '@/features/saved-stops/presentation/stores/use-saved-stops';

import { PagerBoards } from './_pager-boards';
import { PagerMenu } from './_pager-menu';

const text = strings.boards;

function PagerContent(): ReactNode {
  const { status, value: stops } = useSavedStops();
  if (stops.length > 0) return <PagerBoards stops={stops} />;
  return status === 'failed' ? (
    <SavedStopsFailure header={<Wordmark />} />
  ) : (
    <MessageView
      header={<Wordmark />}
      title={text.noSavedStopsTitle}
      message={text.noSavedStopsMessage}
      actions={[
        {
          label: text.menu.search,
          icon: Search,
          onPress: () => router.navigate('/search'),
        },
        {
          label: text.menu.nearby,
          icon: LocateFixed,
          onPress: () => router.navigate('/nearby-stops'),
        },
      ]}
    />
  );
}

export function PagerScreen(): ReactNode {
  return (
    <ScreenContainer>
      <PagerMenu />
      <PagerContent />
    </ScreenContainer>
  );
}
