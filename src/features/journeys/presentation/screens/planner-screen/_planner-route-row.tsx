import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { ListRow, listStyles } from '@/core/components/list-row';
import { playHapticTap } from '@/core/haptics';
import { joinSpokenParts } from '@/core/i18n/join-text';
import { strings } from '@/core/i18n/strings';
import { RADII } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/theme-context';
import { useDependencies } from '@/dependencies';

import { getRouteName, type SavedRoute } from '../../../domain/saved-route';
import { openResults } from '../../open-results';

/** A shorter swipe, in points, springs back. */
const DELETE_SWIPE_DISTANCE = 110;

interface PlannerRouteRowProps {
  readonly route: SavedRoute;
  readonly index: number;
  /** A tap edits the label, and a delete button appears. */
  readonly isEditing: boolean;
  readonly onEditLabel: () => void;
}

function DeleteBackdrop(): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      aria-hidden
      style={[
        listStyles.row,
        styles.backdrop,
        { backgroundColor: colors.cancelledFill },
      ]}
    >
      <AppIcon icon={Trash} color="cancelledText" />
      <AppText variant="headline" color="cancelledText">
        {strings.journeys.delete}
      </AppText>
    </View>
  );
}

export function PlannerRouteRow({
  route,
  index,
  isEditing,
  onEditLabel,
}: PlannerRouteRowProps): ReactNode {
  const { savedRoutesStore, toastStore } = useDependencies();
  const { colors } = useAppTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A browser fires a click at the end of a mouse swipe.
  const isSwipingRef = useRef(false);
  const name = getRouteName(route);
  const spokenName = joinSpokenParts([name, route.label]);

  function handlePress(): void {
    if (isSwipingRef.current) return;
    if (isEditing) onEditLabel();
    else openResults({ ...route, timeType: 'depart' });
  }

  async function deleteRoute(): Promise<void> {
    const result = await savedRoutesStore.deleteRoute(route.id);
    if (result.isErr()) return swipeableRef.current?.close();
    toastStore.showToast(strings.journeys.routeDeleted(name), {
      label: strings.common.undo,
      onPress: () => void savedRoutesStore.restoreRoute(route, index),
    });
  }

  return (
    <Swipeable
      ref={swipeableRef}
      testID="saved-route"
      rightThreshold={DELETE_SWIPE_DISTANCE}
      renderRightActions={() => <DeleteBackdrop />}
      onSwipeableOpenStartDrag={() => {
        isSwipingRef.current = true;
      }}
      onSwipeableClose={() => {
        isSwipingRef.current = false;
      }}
      onSwipeableWillOpen={playHapticTap}
      onSwipeableOpen={() => void deleteRoute()}
      childrenContainerStyle={[styles.row, { backgroundColor: colors.surface }]}
    >
      <ListRow
        icon={isEditing ? Pencil : Route}
        title={name}
        subtitle={route.label}
        trailing={!isEditing && <AppIcon icon={ChevronRight} />}
        aria-label={
          isEditing ? strings.journeys.editLabelOf(spokenName) : spokenName
        }
        accessibilityHint={isEditing ? undefined : strings.journeys.routeHint}
        accessibilityActions={[
          { name: 'editLabel', label: strings.journeys.editLabel },
          { name: 'delete', label: strings.journeys.delete },
        ]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          if (actionName === 'editLabel') onEditLabel();
          if (actionName === 'delete') void deleteRoute();
        }}
        onPress={handlePress}
        style={listStyles.rowText}
      />
      {isEditing && (
        <IconButton
          icon={Trash}
          size="m"
          label={strings.journeys.deleteRoute(name)}
          onPress={() => void deleteRoute()}
        />
      )}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderRadius: RADII.m },
  // The margin keeps the fill from showing through the row's antialiased corners.
  backdrop: { flex: 1, justifyContent: 'flex-end', minHeight: 0, margin: 1 },
});
