import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { AppIcon } from '@/core/components/app-icon';
import { strings } from '@/core/i18n/strings';
import { LAYOUT, RADII } from '@/core/theme/theme';

/** The change of index for each key and accessibility action. */
const INDEX_OFFSETS: Readonly<Record<string, number>> = {
  ArrowUp: -1,
  increment: -1,
  ArrowDown: 1,
  decrement: 1,
};

interface EditorHandleProps {
  readonly name: string;
  readonly index: number;
  readonly stopCount: number;
  readonly onMove: (indexOffset: number) => void;
}

/**
 * The drag handle. For keyboards and screen readers it is a vertical slider
 * whose maximum is the top of the list, so each move is announced.
 */
export function EditorHandle({
  name,
  index,
  stopCount,
  onMove,
}: EditorHandleProps): ReactNode {
  const text = strings.savedStopsEditor;
  return (
    <Sortable.Handle>
      <View
        accessible
        // iOS derives no adjustable trait from role="slider".
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={text.positionOf(name)}
        aria-orientation="vertical"
        aria-valuemin={1}
        aria-valuemax={stopCount}
        aria-valuenow={stopCount - index}
        aria-valuetext={text.position(index + 1, stopCount)}
        accessibilityActions={[
          { name: 'increment', label: text.moveUp(name) },
          { name: 'decrement', label: text.moveDown(name) },
        ]}
        onAccessibilityAction={({ nativeEvent }) => {
          const indexOffset = INDEX_OFFSETS[nativeEvent.actionName];
          if (indexOffset !== undefined) onMove(indexOffset);
        }}
        onKeyDown={(event) => {
          const indexOffset = INDEX_OFFSETS[event.nativeEvent.key];
          if (indexOffset === undefined) return;
          event.preventDefault();
          onMove(indexOffset);
        }}
        style={styles.handle}
      >
        <AppIcon icon={GripVertical} color="secondaryText" />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    width: LAYOUT.touchTargetSize,
    borderRadius: RADII.m,
    // On web, a touch that starts here must not scroll the list.
    touchAction: 'none',
  },
});
