import { type FlightService, formatUkTime } from '@rightaway/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { SectionHeading } from '@/core/components/section-heading';
import { joinDetails } from '@/core/i18n/join-text';
import { strings } from '@/core/i18n/strings';
import { RADII, SPACING } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/theme-context';

import { formatFlightStatus } from '../../../domain/describe-departure';
import { formatDatePrefix } from '../../../domain/freshness';
import { ServiceTimelineRow } from './_service-timeline-row';

const text = strings.services;

export function ServiceFlight({
  service,
}: {
  readonly service: FlightService;
}): ReactNode {
  const { colors } = useAppTheme();
  const { departure, statusHistory } = service;
  const fields = [
    {
      label: text.airline,
      value: service.airline ?? strings.boards.unknownValue,
    },
    {
      label: text.terminal,
      value: departure.terminal ?? strings.boards.unknownValue,
    },
    {
      label: text.codeshares,
      value: departure.codeshareFlightNumbers?.join(', '),
    },
  ].filter(({ value }) => value);
  return (
    <>
      <View style={[styles.fields, { backgroundColor: colors.surface }]}>
        {fields.map(({ label, value }) => (
          <View key={label} accessible style={styles.field}>
            <AppText color="secondaryText">{label}</AppText>
            <AppText variant="headline">{value}</AppText>
          </View>
        ))}
      </View>
      {statusHistory.length > 0 && (
        <>
          <SectionHeading title={text.statusHistory} />
          <View role="list" aria-label={text.statusHistory}>
            {statusHistory.map((change, index) => (
              <ServiceTimelineRow
                key={index}
                time={formatUkTime(change.recordedAt)}
                title={formatFlightStatus(change)}
                detail={joinDetails([
                  formatDatePrefix(
                    change.recordedAt,
                    new Date(service.fetchedAt)
                  ).trim(),
                  change.terminal &&
                    strings.boards.terminalShort(change.terminal),
                  change.gate && text.gateNumber(change.gate),
                ])}
                status={index < statusHistory.length - 1 ? 'past' : 'normal'}
                isHighlighted={index === statusHistory.length - 1}
                isFirst={index === 0}
                isLast={index === statusHistory.length - 1}
              />
            ))}
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.m, padding: SPACING.m, borderRadius: RADII.m },
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.m,
  },
});
