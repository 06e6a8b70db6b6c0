import type { Location } from '@rightaway/contract';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { NEEDS_REFRESH_BUTTON } from '@/core/components/refresh-control/refresh-control';
import { joinDetails } from '@/core/i18n/join-text';
import { strings } from '@/core/i18n/strings';
import type { PolledState } from '@/core/polling/polled-store';
import { RADII, SPACING } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/theme-context';
import { listLocationDetails } from '@/features/locations/domain/describe-location';
import { MODE_ICONS } from '@/features/locations/presentation/components/mode-icon';

import type { BoardSnapshot } from '../../../domain/board-snapshot';
import { DisplayTitle } from '../display-title';
import { LastUpdated } from '../freshness';

interface BoardHeadingProps {
  readonly location: Location;
  readonly label: string | undefined;
  readonly headingLevel: 1 | 2;
  readonly state: PolledState<BoardSnapshot>;
  readonly onRefresh: () => void;
  /** Buttons at the end of the timestamp's line. */
  readonly children: ReactNode;
}

export function BoardHeading({
  location,
  label,
  headingLevel,
  state,
  onRefresh,
  children,
}: BoardHeadingProps): ReactNode {
  const { colors } = useAppTheme();
  const subtitle = joinDetails([
    label && location.name,
    ...(location.mode === 'bus' ? listLocationDetails(location) : []),
  ]);
  return (
    <View style={styles.heading}>
      <DisplayTitle
        title={label ?? location.name}
        headingLevel={headingLevel}
      />
      {subtitle !== '' && (
        <AppText variant="detail" color="secondaryText">
          {subtitle}
        </AppText>
      )}
      <View style={styles.statusLine}>
        <View style={styles.status}>
          <View style={[styles.badge, { borderColor: colors.text }]}>
            <AppIcon icon={MODE_ICONS[location.mode]} size="s" />
            <AppText variant="captionBold">
              {strings.common.modes[location.mode]}
            </AppText>
          </View>
          {state.value ? (
            <LastUpdated
              fetchedAt={state.value.fetchedAt}
              accessibilityActions={[
                { name: 'refresh', label: strings.boards.refresh },
              ]}
              onAccessibilityAction={onRefresh}
            />
          ) : (
            <AppText variant="detail" color="staleText">
              {state.status === 'failed'
                ? strings.boards.notUpdated
                : strings.boards.updating}
            </AppText>
          )}
        </View>
        {NEEDS_REFRESH_BUTTON && (
          <IconButton
            icon={RotateCw}
            size="m"
            label={strings.boards.refresh}
            onPress={onRefresh}
          />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: SPACING.xs },
  statusLine: { flexDirection: 'row', alignItems: 'center' },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.s,
    rowGap: SPACING.xxs,
    paddingVertical: SPACING.xs,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.s,
    paddingVertical: SPACING.xxs,
    borderWidth: 1,
    borderRadius: RADII.s,
  },
});
