import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MessageView } from '@/core/components/message-view';
import { strings } from '@/core/i18n/strings';
import { useAppTheme } from '@/core/theme/theme-context';

import { importStopMap } from '../../map/import-stop-map';
import type { MapFailure, MapResources } from '../../map/map-view.types';
import type { StopMapProps } from '../../map/stop-map';

type MapState =
  | { readonly status: 'loading' }
  | { readonly status: 'failed'; readonly failure: MapFailure }
  | {
      readonly status: 'loaded';
      readonly StopMap: ComponentType<StopMapProps>;
      readonly resources: MapResources;
    };

async function loadMap(): Promise<MapState> {
  try {
    const { StopMap, loadMapResources } = await importStopMap();
    return { status: 'loaded', StopMap, resources: await loadMapResources() };
  } catch {
    return { status: 'failed', failure: 'loadFailed' };
  }
}

interface NearbyMapProps extends Pick<StopMapProps, 'result' | 'onSelect'> {
  readonly onShowList: () => void;
}

/** Loads MapLibre, the tiles and the glyphs when it mounts. */
export function NearbyMap({
  onShowList,
  ...mapProps
}: NearbyMapProps): ReactNode {
  const { colors } = useAppTheme();
  const [state, setState] = useState<MapState>({ status: 'loading' });
  const [sizePixels, setSizePixels] = useState<number>();
  useEffect(() => {
    if (state.status === 'loading') void loadMap().then(setState);
  }, [state]);

  if (state.status === 'failed') {
    const showList = {
      label: strings.nearby.map.showList,
      icon: List,
      onPress: onShowList,
    };
    const retry = {
      label: strings.common.retry,
      icon: RotateCw,
      onPress: () => setState({ status: 'loading' }),
    };
    return (
      <MessageView
        icon={MapIcon}
        {...strings.nearby.map.failures[state.failure]}
        actions={
          state.failure === 'unsupported' ? [showList] : [retry, showList]
        }
      />
    );
  }
  return (
    <View
      testID="map-frame"
      style={[styles.frame, { borderColor: colors.divider }]}
      onLayout={({ nativeEvent: { layout } }) => {
        // On web, a screen below another has no size.
        if (layout.width > 0)
          setSizePixels(Math.min(layout.width, layout.height));
      }}
    >
      {state.status === 'loaded' && sizePixels !== undefined ? (
        <state.StopMap
          {...mapProps}
          resources={state.resources}
          sizePixels={sizePixels}
          onFailure={(failure) => setState({ status: 'failed', failure })}
        />
      ) : (
        <ActivityIndicator
          size="large"
          color={colors.text}
          aria-label={strings.nearby.map.loading}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', borderTopWidth: 1 },
});
