import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { IconButton } from '@/core/components/icon-button';
import { NEEDS_PAGE_BUTTONS } from '@/core/components/pager/pager';
import { strings } from '@/core/i18n/strings';
import { DURATIONS_MS, RADII, SPACING } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/theme-context';

import { BoardClock, BoardFooter } from '../../components/board-footer';

const DOT_SIZE = 7;
const CURRENT_DOT_WIDTH = 22;
const PAGE_ACTIONS = [
  { name: 'increment', label: strings.boards.nextPage },
  { name: 'decrement', label: strings.boards.previousPage },
];

interface PagerFooterProps {
  readonly pageNames: readonly string[];
  readonly pageIndex: number;
  readonly onPageChange: (pageIndex: number) => void;
}

/** The page dots and the clock. Screen readers adjust them like a slider. */
export function PagerFooter({
  pageNames,
  pageIndex,
  onPageChange,
}: PagerFooterProps): ReactNode {
  const { colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const pageCount = pageNames.length;
  const hasButtons = NEEDS_PAGE_BUTTONS && pageCount > 1;
  return (
    <BoardFooter>
      {hasButtons && (
        <IconButton
          icon={ChevronLeft}
          label={strings.boards.previousPage}
          disabled={pageIndex === 0}
          onPress={() => onPageChange(pageIndex - 1)}
        />
      )}
      <View
        {...(pageCount > 1 && {
          accessible: true,
          tabIndex: 0,
          accessibilityRole: 'adjustable',
          'aria-label': strings.boards.pageControl,
          'aria-valuemin': 1,
          'aria-valuemax': pageCount,
          'aria-valuenow': pageIndex + 1,
          'aria-valuetext': strings.boards.pagePosition(
            pageNames[pageIndex] ?? '',
            pageIndex + 1,
            pageCount
          ),
          accessibilityActions: PAGE_ACTIONS,
        })}
        onAccessibilityAction={({ nativeEvent }) =>
          onPageChange(
            pageIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)
          )
        }
        style={styles.pageControl}
      >
        <View style={styles.dots}>
          {pageNames.map((_, index) => (
            <Animated.View
              key={index}
              testID="page-dot"
              style={[
                styles.dot,
                {
                  width: index === pageIndex ? CURRENT_DOT_WIDTH : DOT_SIZE,
                  backgroundColor:
                    index === pageIndex ? colors.text : colors.inactive,
                  transitionProperty: ['width', 'backgroundColor'],
                  transitionDuration: isMotionReduced
                    ? 0
                    : DURATIONS_MS.transition,
                },
              ]}
            />
          ))}
        </View>
        <BoardClock />
      </View>
      {hasButtons && (
        <IconButton
          icon={ChevronRight}
          label={strings.boards.nextPage}
          disabled={pageIndex === pageCount - 1}
          onPress={() => onPageChange(pageIndex + 1)}
        />
      )}
    </BoardFooter>
  );
}

const styles = StyleSheet.create({
  pageControl: { flexShrink: 1, gap: SPACING.xxs, borderRadius: RADII.m },
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  dot: { flexShrink: 1, height: DOT_SIZE, borderRadius: RADII.pill },
});
