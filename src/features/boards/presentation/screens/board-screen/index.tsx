import { useLocalSearchParams } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LoadingRows } from '@/core/components/loading-rows';
import { MessageView } from '@/core/components/message-view';
import { Screen } from '@/core/components/screen';
import { getErrorText } from '@/core/errors/app-error';
import { strings } from '@/core/i18n/strings';
import { NotFoundScreen } from '@/core/navigation/not-found-screen';
import { SPACING } from '@/core/theme/theme';
import { useLocation } from '@/features/locations/presentation/hooks/use-location';

import { BoardContent } from './_board-content';

/** The board of any location, opened from Search, Nearby or a link. */
export function BoardScreen(): ReactNode {
  const { locationId } = useLocalSearchParams<{ locationId: string }>();
  const lookup = useLocation(locationId);
  if (lookup.status === 'found')
    return <BoardContent key={locationId} location={lookup.location} />;
  if (lookup.status === 'missing') return <NotFoundScreen />;
  return (
    <Screen title={strings.boards.title}>
      {lookup.status === 'failed' ? (
        <MessageView
          icon={WifiOff}
          title={strings.boards.loadFailed}
          message={getErrorText(lookup.error)}
          actions={[{ label: strings.common.retry, onPress: lookup.retry }]}
        />
      ) : (
        <View style={{ padding: SPACING.s }}>
          <LoadingRows />
        </View>
      )}
    </Screen>
  );
}
