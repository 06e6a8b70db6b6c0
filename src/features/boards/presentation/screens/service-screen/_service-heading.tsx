import type { Service } from '@rightaway/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { listStyles } from '@/core/components/list-row';
import { joinDetails } from '@/core/i18n/join-text';
import { strings } from '@/core/i18n/strings';
import { SPACING } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/theme-context';
import { listLocationDetails } from '@/features/locations/domain/describe-location';

import { getPlatformOrGate } from '../../../domain/board-snapshot';
import {
  formatEstimate,
  formatFlightStatus,
  getRowStatus,
} from '../../../domain/describe-departure';
import { DisplayTitle } from '../../components/display-title';
import { LastUpdated } from '../../components/freshness';
import { ROW_COLORS } from '../../components/row-colors';
import type { ServiceSummary } from '../../stores/service-stores';
import { useIsStale } from '../../stores/use-freshness';

interface ServiceHeadingProps {
  readonly summary: ServiceSummary;
  readonly service: Service | undefined;
}

function ServiceStatus({
  summary,
}: {
  readonly summary: ServiceSummary;
}): ReactNode {
  const { colors } = useAppTheme();
  const { departure } = summary;
  const previousPlatform = summary.platformRecord?.previous;
  const isStale = useIsStale(summary.fetchedAt);
  const status = getRowStatus(departure);
  const { fill, primary } =
    ROW_COLORS[isStale && status === 'normal' ? 'past' : status];
  const isFlight = departure.mode === 'air';
  return (
    <View
      accessible
      testID="service-status"
      style={[listStyles.row, { backgroundColor: colors[fill] }]}
    >
      <View style={listStyles.rowText}>
        <AppText variant="rowTitle" color={primary}>
          {isFlight
            ? formatFlightStatus(departure)
            : (formatEstimate(departure) ?? strings.boards.noEstimate)}
        </AppText>
        {departure.disruptionReason !== undefined && (
          <AppText variant="detailBold" color={primary}>
            {departure.disruptionReason}
          </AppText>
        )}
      </View>
      <View style={styles.platform}>
        <AppText variant="detailBold" color={primary}>
          {isFlight ? strings.services.gate : strings.services.platform}
        </AppText>
        <AppText variant="figure" color={primary}>
          {getPlatformOrGate(departure) ?? strings.boards.unknownValue}
        </AppText>
        {previousPlatform !== undefined && (
          <AppText variant="detailBold" color={primary}>
            {strings.boards.previousPlatform(previousPlatform)}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function ServiceHeading({
  summary,
  service,
}: ServiceHeadingProps): ReactNode {
  const { departure, location } = summary;
  const train = service?.mode === 'train' ? service : undefined;
  const details = joinDetails([
    departure.via,
    departure.vehicleType && strings.boards.vehicleTypes[departure.vehicleType],
    ...(departure.mode === 'bus' ? listLocationDetails(location) : []),
    departure.flightNo ?? train?.operator ?? departure.operator,
    train?.coachCount !== undefined &&
      strings.services.coaches(train.coachCount),
  ]);
  return (
    <>
      <View style={styles.title}>
        <DisplayTitle title={departure.destination} headingLevel={2} />
        <View style={styles.details}>
          {details !== '' && (
            <AppText variant="detail" color="secondaryText">
              {details}
            </AppText>
          )}
          <LastUpdated fetchedAt={(service ?? summary).fetchedAt} />
        </View>
      </View>
      {departure.mode !== 'bus' && <ServiceStatus summary={summary} />}
    </>
  );
}

const styles = StyleSheet.create({
  title: { gap: SPACING.xxs, paddingHorizontal: SPACING.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.m },
  platform: { alignItems: 'flex-end' },
});
