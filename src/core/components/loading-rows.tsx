import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { strings } from '../i18n/strings';
import { DURATIONS_MS, RADII, SPACING } from '../theme/theme';
import { useAppTheme } from '../theme/theme-context';
import { listStyles } from './list-row';

const BAR_WIDTHS = ['55%', '40%', '65%', '45%'] as const;
const SHIMMER_KEYFRAMES = { from: { opacity: 1 }, to: { opacity: 0.35 } };

/** Placeholder rows with a shimmer that travels down the list. */
export function LoadingRows(): ReactNode {
  const { colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const barStyle = [styles.bar, { backgroundColor: colors.divider }];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={strings.common.loading}
      style={styles.list}
    >
      {BAR_WIDTHS.map((width, index) => (
        <Animated.View
          key={width}
          style={[
            listStyles.row,
            { backgroundColor: colors.surface },
            !isMotionReduced && {
              animationName: SHIMMER_KEYFRAMES,
              animationDuration: DURATIONS_MS.shimmer,
              animationDelay: index * DURATIONS_MS.transition,
              animationDirection: 'alternate',
              animationIterationCount: 'infinite',
            },
          ]}
        >
          <View style={[barStyle, { width: SPACING.xxl }]} />
          <View style={[barStyle, { width }]} />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  bar: { height: SPACING.l, borderRadius: RADII.s },
});
