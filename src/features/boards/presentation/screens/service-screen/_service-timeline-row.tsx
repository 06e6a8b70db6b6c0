import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { joinSpokenParts } from '@/core/i18n/join-text';
import { RADII, SPACING } from '@/core/theme/theme';
import { useAppTheme, useTextScale } from '@/core/theme/theme-context';

import type { RowStatus } from '../../../domain/describe-departure';

const TIME_COLUMN_WIDTH = 56;
const MARKER_SIZE = 18;
const TEXT_COLORS = {
  normal: 'text',
  delayed: 'text',
  past: 'staleText',
  cancelled: 'errorText',
} as const;

interface ServiceTimelineRowProps {
  readonly time: string;
  readonly title: string;
  readonly detail: string | undefined;
  readonly spokenSuffix?: string;
  readonly status: RowStatus;
  readonly isHighlighted: boolean;
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

export function ServiceTimelineRow({
  time,
  title,
  detail,
  spokenSuffix,
  status,
  isHighlighted,
  isFirst,
  isLast,
}: ServiceTimelineRowProps): ReactNode {
  const { colors } = useAppTheme();
  const timeWidth = TIME_COLUMN_WIDTH * useTextScale();
  const color = TEXT_COLORS[status];
  const lineColor = status === 'past' ? colors.staleText : colors.text;
  const isMarkerFilled = isHighlighted || status === 'past';
  return (
    <View
      accessible
      role="listitem"
      testID="timeline-row"
      aria-label={joinSpokenParts([time, title, detail, spokenSuffix])}
      style={[styles.row, isHighlighted && { backgroundColor: colors.surface }]}
    >
      <AppText
        variant="bodyBold"
        color={color}
        style={[
          { minWidth: timeWidth },
          status === 'cancelled' && styles.cancelled,
        ]}
      >
        {time}
      </AppText>
      <View style={styles.track}>
        <View
          style={[styles.line, !isFirst && { backgroundColor: lineColor }]}
        />
        <View
          style={[
            styles.marker,
            { borderColor: colors[color] },
            isMarkerFilled && { backgroundColor: colors[color] },
          ]}
        />
        <View
          style={[styles.line, !isLast && { backgroundColor: lineColor }]}
        />
      </View>
      <View style={styles.content}>
        <AppText variant="bodyBold" color={color}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText
            variant={status === 'delayed' ? 'detailBold' : 'detail'}
            color={color}
          >
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** The train's position, on the line between two rows. */
export function ServiceTimelinePosition({
  text,
}: {
  readonly text: string;
}): ReactNode {
  const { colors } = useAppTheme();
  const timeWidth = TIME_COLUMN_WIDTH * useTextScale();
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={{ width: timeWidth }} />
      <View style={styles.track}>
        <View style={[styles.line, { backgroundColor: colors.text }]} />
      </View>
      <AppIcon icon={TrainFront} size="m" />
      <AppText variant="detail" style={styles.position}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    paddingHorizontal: SPACING.s,
    borderRadius: RADII.m,
  },
  cancelled: { textDecorationLine: 'line-through' },
  track: { alignSelf: 'stretch', alignItems: 'center', width: MARKER_SIZE },
  line: { flex: 1, width: SPACING.xs },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 3,
    borderRadius: RADII.pill,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.s,
    paddingVertical: SPACING.l,
  },
  position: { flex: 1, paddingVertical: SPACING.s },
});
