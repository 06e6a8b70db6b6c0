import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { joinDetails, joinSpokenParts } from '@/core/i18n/join-text';
import { strings } from '@/core/i18n/strings';
import { LAYOUT, RADII, SPACING } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/theme-context';
import { useDependencies } from '@/dependencies';
import { listLocationDetails } from '@/features/locations/domain/describe-location';

import { getSavedStopName, type SavedStop } from '../../../domain/saved-stop';
import { EditorHandle } from './_editor-handle';

export interface EditorRowProps {
  readonly stop: SavedStop;
  readonly stopCount: number;
  /** Replaces Rename and Delete with Move up and Move down. */
  readonly hasMoveButtons: boolean;
  readonly onRename: (stop: SavedStop) => void;
}

export function EditorRow({
  stop,
  stopCount,
  hasMoveButtons,
  onRename,
}: EditorRowProps): ReactNode {
  const text = strings.savedStopsEditor;
  const { savedStopsStore, toastStore } = useDependencies();
  const { colors } = useAppTheme();
  const { location, label, order } = stop;
  // The indicator distinguishes bus stops that share a name.
  const fullName =
    label ?? joinSpokenParts([location.name, location.indicator]);

  function moveStop(indexOffset: number): void {
    void savedStopsStore.moveStop(stop.id, order + indexOffset);
  }

  async function deleteStop(): Promise<void> {
    const result = await savedStopsStore.deleteStop(stop);
    if (result.isErr()) return;
    toastStore.showToast(text.deleted(fullName), {
      label: strings.common.undo,
      onPress: () => void savedStopsStore.restoreStop(stop),
    });
  }

  const buttons = hasMoveButtons
    ? [
        {
          icon: ArrowUp,
          label: text.moveUp(fullName),
          disabled: order === 0,
          onPress: () => moveStop(-1),
        },
        {
          icon: ArrowDown,
          label: text.moveDown(fullName),
          disabled: order === stopCount - 1,
          onPress: () => moveStop(1),
        },
      ]
    : [
        {
          icon: Pencil,
          label: text.rename(fullName),
          onPress: () => onRename(stop),
        },
        {
          icon: Trash,
          label: text.delete(fullName),
          onPress: () => void deleteStop(),
        },
      ];

  return (
    <View
      testID="saved-stop"
      style={[styles.row, { backgroundColor: colors.surface }]}
    >
      <EditorHandle
        name={fullName}
        index={order}
        stopCount={stopCount}
        onMove={moveStop}
      />
      <View accessible style={styles.text}>
        <AppText variant="headline">{getSavedStopName(stop)}</AppText>
        <AppText variant="detail" color="secondaryText">
          {joinDetails([
            strings.common.modes[location.mode],
            ...(label === undefined
              ? listLocationDetails(location)
              : [location.name, location.indicator]),
          ])}
        </AppText>
      </View>
      {buttons.map((button, index) => (
        <IconButton key={index} size="m" {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    minHeight: LAYOUT.rowHeight,
    borderRadius: RADII.m,
  },
  text: { flex: 1, justifyContent: 'center', paddingVertical: SPACING.s },
});
