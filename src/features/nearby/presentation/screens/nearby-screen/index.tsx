import { useFocusEffect } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { listStyles } from '@/core/components/list-row';
import { LoadingRows } from '@/core/components/loading-rows';
import { Screen } from '@/core/components/screen';
import { Touchable } from '@/core/components/touchable';
import { strings } from '@/core/i18n/strings';
import { LAYOUT, SPACING } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/theme-context';
import { useDependencies } from '@/dependencies';

import { createNearbyStore } from '../../stores/nearby-store';
import { NearbyFailureView } from './_nearby-failure';
import { NearbyResults } from './_nearby-results';

export function NearbyScreen(): ReactNode {
  const { colors } = useAppTheme();
  const dependencies = useDependencies();
  const { locationSettings } = dependencies;
  // The screen owns the store, so the position is discarded when it closes.
  const [store] = useState(() => createNearbyStore(dependencies));
  const state = useStore(store);
  const loadStops = (): void => void store.loadStops();

  useEffect(() => {
    void store.loadStops();
    return store.cancelLoad;
  }, [store]);
  useFocusEffect(
    useCallback(
      () =>
        locationSettings.subscribeToChanges(() => void store.recheckAccess()),
      [locationSettings, store]
    )
  );

  function renderContent(): ReactNode {
    if (state.status === 'failed') {
      return <NearbyFailureView failure={state.failure} onRetry={loadStops} />;
    }
    if (state.result !== undefined)
      return <NearbyResults result={state.result} />;
    return (
      <View style={listStyles.content}>
        <View style={styles.status}>
          <AppText variant="detail" color="secondaryText">
            {strings.nearby.locating}
          </AppText>
        </View>
        <LoadingRows />
      </View>
    );
  }

  const isLoading = state.status === 'loading';
  const updateButton = state.status !== 'failed' && state.result && (
    <Touchable
      aria-label={strings.nearby.updateLocation}
      aria-busy={isLoading}
      style={styles.updateButton}
      onPress={loadStops}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <AppIcon icon={LocateFixed} />
      )}
    </Touchable>
  );
  return (
    <Screen title={strings.nearby.title} action={updateButton}>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: {
    justifyContent: 'center',
    minHeight: LAYOUT.touchTargetSize,
    margin: SPACING.s,
  },
  updateButton: { alignItems: 'center', justifyContent: 'center' },
});
