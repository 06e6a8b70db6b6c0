import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, {
  type SortableGridDragEndParams,
} from 'react-native-sortables';

import { AppText } from '@/core/components/app-text';
import { playHapticTap } from '@/core/haptics';
import { joinDetails } from '@/core/i18n/join-text';
import { strings } from '@/core/i18n/strings';
import { DURATIONS_MS, LAYOUT, SPACING } from '@/core/theme/theme';
import { useDependencies } from '@/dependencies';

import {
  MAX_SAVED_STOP_COUNT,
  type SavedStop,
  type SavedStopList,
} from '../../../domain/saved-stop';
import { EditorRow, type EditorRowProps } from './_editor-row';

const DRAGGED_ROW_SCALE = 1.02;
const OTHER_ROW_OPACITY = 0.75;

interface EditorListProps extends Pick<
  EditorRowProps,
  'hasMoveButtons' | 'onRename'
> {
  readonly stops: SavedStopList;
}

export function EditorList({ stops, ...rowProps }: EditorListProps): ReactNode {
  const { savedStopsStore } = useDependencies();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  // The grid keeps a dropped order until its keys change, so a failed write remounts it.
  const [failedDropCount, setFailedDropCount] = useState(0);

  async function storeOrder({
    key,
    fromIndex,
    toIndex,
  }: SortableGridDragEndParams<SavedStop>): Promise<void> {
    if (fromIndex === toIndex) return;
    const result = await savedStopsStore.moveStop(key, toIndex);
    if (result.isErr()) setFailedDropCount((count) => count + 1);
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.content}
    >
      <AppText variant="detail" color="secondaryText" style={styles.summary}>
        {joinDetails([
          strings.savedStopsEditor.count(stops.length, MAX_SAVED_STOP_COUNT),
          stops.length > 1 && strings.savedStopsEditor.dragHint,
        ])}
      </AppText>
      <Sortable.Grid
        key={failedDropCount}
        data={[...stops]}
        renderItem={({ item }) => (
          <EditorRow stop={item} stopCount={stops.length} {...rowProps} />
        )}
        rowGap={SPACING.xs}
        scrollableRef={scrollViewRef}
        customHandle
        // A handle has no other gesture, so a drag needs no long press.
        dragActivationDelay={0}
        dragActivationFailOffset={Infinity}
        enableActiveItemSnap={false}
        overDrag="vertical"
        // Rows that grow would overlap their neighbours during a transition.
        itemsLayoutTransitionMode="reorder"
        activeItemScale={DRAGGED_ROW_SCALE}
        inactiveItemOpacity={OTHER_ROW_OPACITY}
        activationAnimationDuration={DURATIONS_MS.press}
        dropAnimationDuration={DURATIONS_MS.transition}
        onDragStart={playHapticTap}
        onDragEnd={(event) => void storeOrder(event)}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.s,
    paddingBottom: LAYOUT.toastClearance,
  },
  summary: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.m },
});
