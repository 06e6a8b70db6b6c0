import { formatUkTime, type Leg } from '@rightaway/contract';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/core/components/app-text';
import { joinDetails } from '@/core/i18n/join-text';
import { strings } from '@/core/i18n/strings';
import { RADII, SPACING } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/theme-context';

import { formatDuration } from '../../../domain/describe-journey';
import {
  listTimelineStops,
  type TimelineSegment,
} from '../../../domain/journey-timeline';
import { LEG_ICONS, ResultsLabel } from './_results-label';

const NODE_SIZE = 16;
const LINE_WIDTH = 3;
const DOT_PATTERN = [0.1, 7];

interface SegmentDetailsProps {
  readonly segment: TimelineSegment;
  readonly liveTag: string;
}

function SegmentDetails({ segment, liveTag }: SegmentDetailsProps): ReactNode {
  const text = strings.journeys;
  const duration = formatDuration(segment.minutes);
  switch (segment.kind) {
    case 'walk':
      return (
        <ResultsLabel
          icon={LEG_ICONS.walk}
          text={joinDetails([text.legModes.walk, duration])}
        />
      );
    case 'ride': {
      const { mode, line, isLive } = segment.leg;
      return (
        <>
          <ResultsLabel
            icon={LEG_ICONS[mode]}
            text={joinDetails([text.legModes[mode], line, duration])}
          />
          {isLive && <ResultsLabel icon={Radio} text={liveTag} />}
        </>
      );
    }
    case 'change':
      return (
        <>
          <ResultsLabel
            icon={ArrowLeftRight}
            text={text.timeToChange(duration)}
            variant="detailBold"
            color="text"
          />
          {segment.walkMinutes > 0 && (
            <ResultsLabel
              icon={LEG_ICONS.walk}
              text={text.includedWalk(formatDuration(segment.walkMinutes))}
            />
          )}
        </>
      );
  }
}

/** A stop's node, and the line to the next: solid on a vehicle, dotted on foot. */
function Connector({
  segment,
}: {
  readonly segment?: TimelineSegment;
}): ReactNode {
  const { colors, typography } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  // Centres the node on the first line of text.
  const top = (typography.bodyBold.lineHeight * fontScale - NODE_SIZE) / 2;
  return (
    <View aria-hidden style={{ top }}>
      <View
        style={[
          styles.node,
          { borderColor: colors.text },
          !segment && { backgroundColor: colors.text },
        ]}
      />
      {segment && (
        <View style={styles.fill}>
          <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <Line
              x1="50%"
              x2="50%"
              y2="100%"
              stroke={colors.text}
              strokeWidth={LINE_WIDTH}
              strokeLinecap="round"
              strokeDasharray={
                segment.kind === 'ride' ? undefined : DOT_PATTERN
              }
            />
          </Svg>
        </View>
      )}
    </View>
  );
}

interface ResultsTimelineProps {
  readonly legs: readonly Leg[];
  readonly liveTag: string;
}

export function ResultsTimeline({
  legs,
  liveTag,
}: ResultsTimelineProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      role="list"
      style={[styles.timeline, { borderColor: colors.divider }]}
    >
      {listTimelineStops(legs).map(
        ({ time, name, platform, segment }, index) => (
          <View key={index} accessible role="listitem" style={styles.stop}>
            <AppText variant="bodyBold">{formatUkTime(time)}</AppText>
            <Connector segment={segment} />
            <View style={styles.fill}>
              <AppText variant="bodyBold">{name}</AppText>
              {platform !== undefined && (
                <AppText variant="detailBold">
                  {strings.journeys.platform(platform)}
                </AppText>
              )}
              {segment && (
                <View style={styles.segment}>
                  <SegmentDetails segment={segment} liveTag={liveTag} />
                </View>
              )}
            </View>
          </View>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: {
    marginHorizontal: SPACING.m,
    paddingVertical: SPACING.l,
    borderTopWidth: 1,
  },
  stop: { flexDirection: 'row', gap: SPACING.s },
  fill: { flex: 1 },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    borderWidth: LINE_WIDTH,
    borderRadius: RADII.pill,
  },
  segment: { gap: SPACING.xs, paddingTop: SPACING.m, paddingBottom: SPACING.l },
});
