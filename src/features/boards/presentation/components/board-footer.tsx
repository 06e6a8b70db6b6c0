import { formatUkTimeWithSeconds } from '@rightaway/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { ClockText } from '@/core/components/clock-text';
import { strings } from '@/core/i18n/strings';
import { SPACING } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/theme-context';
import { useClockSelector } from '@/core/time/use-clock-selector';
import { useHasUkOffset } from '@/core/time/use-has-uk-offset';
import { useDependencies } from '@/dependencies';

/** Hidden from screen readers, which would otherwise announce each tick. */
export function BoardClock(): ReactNode {
  const { clock } = useDependencies();

  const time = useClockSelector(clock, formatUkTimeWithSeconds);
  const isAbroad = !useHasUkOffset(clock.getNow());
  return (
    <View aria-hidden testID="clock" style={styles.clock}>
      <ClockText time={time} />
      {isAbroad && (
        <AppText variant="caption" color="secondaryText">
          {strings.boards.ukTime}
        </AppText>
      )}
    </View>
  );
}

export function BoardFooter({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.footer, { borderColor: colors.divider }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  clock: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.s,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.s,
    borderTopWidth: 1,
  },
});
