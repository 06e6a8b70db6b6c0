import BusFront from 'lucide-react-native/icons/bus-front';
import Locate from 'lucide-react-native/icons/locate';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { ChipGroup } from '@/core/components/chip';
import { MessageView } from '@/core/components/message-view';
import { Notice } from '@/core/components/notice';
import { strings } from '@/core/i18n/strings';
import { SPACING } from '@/core/theme/theme';
import { useOpenBoard } from '@/features/locations/presentation/hooks/use-open-board';

import type { NearbyStops } from '../../../domain/find-nearby-stops';
import { isApproximate, roundDistance } from '../../../domain/position';
import { SEARCH_ACTION } from './_nearby-failure';
import { NearbyList } from './_nearby-list';
import { NearbyMap } from './_nearby-map';

const VIEW_OPTIONS = [
  { value: 'list', label: strings.nearby.views.list },
  { value: 'map', label: strings.nearby.views.map },
] as const;

export function NearbyResults({
  result,
}: {
  readonly result: NearbyStops;
}): ReactNode {
  const openBoard = useOpenBoard();
  const [view, setView] = useState<'list' | 'map'>('list');
  const { position, radiusMetres, stops } = result;
  const radiusText = strings.nearby.formatDistance(radiusMetres);

  const accuracyNotice = isApproximate(position) && (
    <View style={styles.notice}>
      <Notice
        icon={Locate}
        title={strings.nearby.approximateTitle}
        message={strings.nearby.formatApproximateMessage(
          strings.nearby.formatDistance(roundDistance(position.accuracyMetres))
        )}
      />
    </View>
  );

  if (stops.length === 0) {
    return (
      <>
        {accuracyNotice}
        <MessageView
          icon={BusFront}
          title={strings.nearby.formatEmptyTitle(radiusText)}
          message={strings.nearby.emptyMessage}
          actions={[SEARCH_ACTION]}
        />
      </>
    );
  }
  return (
    <>
      {accuracyNotice}
      <View style={styles.toolbar}>
        <AppText
          variant="detail"
          color="secondaryText"
          aria-live="polite"
          style={styles.summary}
        >
          {strings.nearby.formatStopCount(stops.length, radiusText)}
        </AppText>
        <ChipGroup
          label={strings.nearby.view}
          options={VIEW_OPTIONS}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'list' ? (
        <NearbyList result={result} onSelect={openBoard} />
      ) : (
        <NearbyMap
          result={result}
          onSelect={openBoard}
          onShowList={() => setView('list')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.s, paddingTop: SPACING.s },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    padding: SPACING.s,
  },
  summary: { flex: 1, paddingLeft: SPACING.s },
});
