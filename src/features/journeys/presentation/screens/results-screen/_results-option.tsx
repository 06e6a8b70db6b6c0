import { formatUkTime, type JourneyOption } from '@rightaway/contract';
import { useRecyclingState } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { Touchable } from '@/core/components/touchable';
import { strings } from '@/core/i18n/strings';
import { RADII, SPACING } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/theme-context';

import {
  describeOption,
  formatDuration,
} from '../../../domain/describe-journey';
import type { JourneySearchState } from '../../stores/journey-search-store';
import { useCurrentMinute } from '../../use-current-minute';
import { LEG_ICONS, ResultsLabel } from './_results-label';
import { ResultsTimeline } from './_results-timeline';

interface ResultsOptionProps {
  readonly option: JourneyOption;
  readonly search: JourneySearchState;
}

export function ResultsOption({
  option,
  search,
}: ResultsOptionProps): ReactNode {
  const { colors } = useAppTheme();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [option]);
  const { days, details, liveTag, legLabels, hasDeparturePassed, spokenText } =
    describeOption(option, {
      searchedTime: search.request.time,
      requestedAt: search.requestedAt,
      now: useCurrentMinute(),
    });
  const color = hasDeparturePassed ? 'staleText' : 'text';
  const detailColor = hasDeparturePassed ? 'staleText' : 'secondaryText';
  return (
    <View
      testID="journey-option"
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <Touchable
        aria-label={spokenText}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        {days !== '' && (
          <AppText variant="detailBold" color={color}>
            {days}
          </AppText>
        )}
        <View style={[styles.wrappingRow, styles.spread]}>
          <View style={[styles.wrappingRow, styles.times]}>
            <AppText variant="figure" color={color}>
              {formatUkTime(option.departAt)}
            </AppText>
            <AppText color={detailColor}>
              {strings.journeys.timeSeparator}
            </AppText>
            <AppText variant="figure" color={color}>
              {formatUkTime(option.arriveAt)}
            </AppText>
          </View>
          <AppText variant="headline" color={color}>
            {formatDuration(option.durationMin)}
          </AppText>
        </View>
        <AppText variant="detail" color={detailColor}>
          {details}
        </AppText>
        <View style={styles.footer}>
          <View style={[styles.wrappingRow, styles.legs]}>
            {option.legs.map((leg, index) =>
              legLabels[index] ? (
                <View
                  key={index}
                  style={[styles.badge, { borderColor: colors.divider }]}
                >
                  <ResultsLabel
                    icon={LEG_ICONS[leg.mode]}
                    text={legLabels[index]}
                    variant="captionBold"
                    color={color}
                  />
                </View>
              ) : (
                <AppIcon
                  key={index}
                  icon={LEG_ICONS.walk}
                  size="s"
                  color={detailColor}
                />
              )
            )}
          </View>
          <AppIcon icon={isExpanded ? ChevronUp : ChevronDown} color={color} />
        </View>
      </Touchable>
      {isExpanded && <ResultsTimeline legs={option.legs} liveTag={liveTag} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.m },
  summary: { gap: SPACING.xxs, padding: SPACING.m, borderRadius: RADII.m },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: SPACING.s,
  },
  times: { alignItems: 'baseline' },
  spread: { justifyContent: 'space-between' },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginTop: SPACING.s,
  },
  legs: { flex: 1, columnGap: SPACING.xs, rowGap: SPACING.xs },
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs + SPACING.xxs,
    paddingVertical: SPACING.xxs,
    borderWidth: 1,
    borderRadius: RADII.s,
  },
});
