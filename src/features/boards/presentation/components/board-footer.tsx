import { formatUkTimeWithSeconds, hasUkOffset } from '@rightaway/contract';
import { useCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { strings } from '@/core/i18n/strings';
import { FONT_FAMILIES, SPACING } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/theme-context';
import { useClockSelector } from '@/core/time/use-clock-selector';
import { useDependencies } from '@/dependencies';

/** The dot-matrix font draws its colon as two crosses. */
const COLON = (
  <Text style={{ fontFamily: FONT_FAMILIES.regular, letterSpacing: 3 }}>:</Text>
);

/** Hidden from screen readers, which would otherwise announce each tick. */
export function BoardClock(): ReactNode {
  const { clock } = useDependencies();
  const [{ timeZone }] = useCalendars();
  const [hours, minutes, seconds] = useClockSelector(
    clock,
    formatUkTimeWithSeconds
  ).split(':');
  const isAbroad = timeZone !== null && !hasUkOffset(timeZone, clock.getNow());
  return (
    <View aria-hidden testID="clock" style={styles.clock}>
      <AppText variant="clock">
        {hours}
        {COLON}
        {minutes}
        {COLON}
        {seconds}
      </AppText>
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
