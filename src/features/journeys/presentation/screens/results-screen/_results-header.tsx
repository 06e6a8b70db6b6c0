import {
  formatUkTime,
  type JourneyOption,
  type JourneyRequest,
} from '@rightaway/contract';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { joinDetails } from '@/core/i18n/join-text';
import { strings } from '@/core/i18n/strings';
import { SPACING } from '@/core/theme/theme';
import { useLocation } from '@/features/locations/presentation/hooks/use-location';

import { formatDay } from '../../../domain/describe-journey';
import { useCurrentMinute } from '../../use-current-minute';
import { ResultsLabel } from './_results-label';

interface ResultsHeaderProps {
  readonly request: JourneyRequest;
  readonly options: readonly JourneyOption[];
}

function useStationName(locationId: string): string | undefined {
  const lookup = useLocation(locationId);
  return lookup.status === 'found' ? lookup.location.name : undefined;
}

export function ResultsHeader({
  request: { from, to, time, timeType },
  options,
}: ResultsHeaderProps): ReactNode {
  const text = strings.journeys;
  const now = useCurrentMinute();
  const legs = options.flatMap((option) => option.legs);
  const fromName = useStationName(from) ?? legs[0]?.fromName;
  const toName = useStationName(to) ?? legs.at(-1)?.toName;
  return (
    <View style={styles.header}>
      {fromName !== undefined && toName !== undefined && (
        <AppText variant="title" headingLevel={2}>
          {text.routeName(fromName, toName)}
        </AppText>
      )}
      <AppText variant="detail" color="secondaryText">
        {joinDetails([
          `${text.timeTypes[timeType]} ${formatUkTime(time)}`,
          formatDay(time, now),
        ])}
      </AppText>
      {legs.length > 0 && (
        <ResultsLabel
          icon={Clock}
          text={
            legs.some(({ isLive }) => isLive)
              ? text.partlyLive
              : text.timetabled
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.m,
  },
});
