import {
  type Departure,
  getEffectiveTime,
  getMinutesToArrival,
  type Mode,
} from '@rightaway/contract';
import type { LucideIcon } from 'lucide-react-native';
import BusFront from 'lucide-react-native/icons/bus-front';
import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import Ship from 'lucide-react-native/icons/ship';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { listStyles } from '@/core/components/list-row';
import { RowButton } from '@/core/components/row-button/row-button';
import { joinSpokenParts } from '@/core/i18n/join-text';
import { strings } from '@/core/i18n/strings';
import { SPACING } from '@/core/theme/theme';
import {
  useAppTheme,
  useTextScale,
  useTextWidth,
} from '@/core/theme/theme-context';
import { useClockSelector } from '@/core/time/use-clock-selector';
import { useDependencies } from '@/dependencies';

import { describeDeparture } from '../../domain/describe-departure';
import { ROW_COLORS } from './row-colors';

const LEADING_COLUMN_WIDTH = 62;
/** Below this text width, the destination moves under the time and platform. */
const MIN_THREE_COLUMN_WIDTH = 300;
const VEHICLE_ICONS = { bus: BusFront, ferry: Ship };

interface DepartureRowProps {
  readonly departure: Departure;
  readonly isStale: boolean;
  readonly previousPlatform?: string;
  /** A further line under the status. */
  readonly note?: string;
  /** Without it, the row is a list item instead of a button. */
  readonly onOpen?: (departure: Departure) => void;
}

function getDetailIcon({
  departure,
  isStale,
}: DepartureRowProps): LucideIcon | undefined {
  if (departure.mode !== 'bus')
    return departure.vehicleType && VEHICLE_ICONS[departure.vehicleType];
  if (departure.isCancelled) return undefined;
  return departure.isLive && !isStale ? Radio : Clock;
}

export const DepartureRow = memo(function DepartureRow(
  props: DepartureRowProps
): ReactNode {
  const { departure, isStale, previousPlatform, note, onOpen } = props;
  const { colors } = useAppTheme();
  const leadingWidth = LEADING_COLUMN_WIDTH * useTextScale();
  const isStacked = useTextWidth() < MIN_THREE_COLUMN_WIDTH;
  const isBus = departure.mode === 'bus';
  const minutesToArrival = useClockSelector(useDependencies().clock, (now) =>
    isBus || isStale ? getMinutesToArrival(getEffectiveTime(departure), now) : 0
  );
  const row = describeDeparture(departure, {
    isStale,
    minutesToArrival,
    previousPlatform,
  });
  const { fill, primary, secondary } = ROW_COLORS[row.status];
  const detailVariant = fill === 'surface' ? 'detail' : 'detailBold';
  const detailIcon = getDetailIcon(props);

  const destination = (
    <View style={isStacked ? styles.stackedDestination : listStyles.rowText}>
      <AppText variant="rowTitle" color={primary}>
        {departure.destination}
      </AppText>
      <View style={styles.detail}>
        {detailIcon && <AppIcon icon={detailIcon} size="s" color={secondary} />}
        <AppText
          variant={detailVariant}
          color={secondary}
          style={listStyles.rowText}
        >
          {row.detailText}
        </AppText>
      </View>
      {note !== undefined && (
        <AppText variant={detailVariant} color={secondary}>
          {note}
        </AppText>
      )}
    </View>
  );
  const rowProps = {
    testID: 'departure-row',
    'aria-label': joinSpokenParts([row.spokenText, note]),
    style: [
      listStyles.row,
      styles.row,
      isStacked && styles.stackedRow,
      { backgroundColor: colors[fill] },
    ],
    children: (
      <>
        <AppText
          variant={isBus && row.leadingText.length <= 4 ? 'figure' : 'rowTitle'}
          color={primary}
          style={[
            { minWidth: leadingWidth },
            isBus ? styles.route : styles.time,
            departure.isCancelled && styles.cancelled,
          ]}
        >
          {row.leadingText}
        </AppText>
        {!isStacked && destination}
        <View style={styles.trailing}>
          <AppText variant={isBus ? 'rowTitle' : 'figure'} color={primary}>
            {row.trailingText}
          </AppText>
          {previousPlatform !== undefined && (
            <AppText variant={detailVariant} color={secondary}>
              {strings.boards.previousPlatform(previousPlatform)}
            </AppText>
          )}
        </View>
        {isStacked && destination}
      </>
    ),
  };
  return onOpen ? (
    <RowButton {...rowProps} onPress={() => onOpen(departure)} />
  ) : (
    <View accessible role="listitem" {...rowProps} />
  );
});

/** Hidden from screen readers, since each row's sentence names its values. */
export function ColumnHeadings({ mode }: { readonly mode: Mode }): ReactNode {
  const leadingWidth = LEADING_COLUMN_WIDTH * useTextScale();
  const isStacked = useTextWidth() < MIN_THREE_COLUMN_WIDTH;
  const [leading, middle, trailing] = strings.boards.columns[mode];
  return (
    <View aria-hidden style={[styles.row, styles.headings]}>
      <AppText
        variant="caption"
        color="secondaryText"
        style={{ minWidth: leadingWidth }}
      >
        {leading}
      </AppText>
      <AppText
        variant="caption"
        color="secondaryText"
        style={listStyles.rowText}
      >
        {!isStacked && middle}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {trailing}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: SPACING.s, rowGap: 0 },
  stackedRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  stackedDestination: { width: '100%' },
  time: { alignSelf: 'flex-start', marginTop: SPACING.xxs },
  route: { maxWidth: '35%' },
  cancelled: { textDecorationLine: 'line-through' },
  detail: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  trailing: { alignItems: 'flex-end' },
  headings: { paddingHorizontal: SPACING.m, paddingBottom: SPACING.xs },
});
