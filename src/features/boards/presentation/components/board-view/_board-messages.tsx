import type { DisruptionMessage } from '@rightaway/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { noticeStyles } from '@/core/components/notice';
import { Touchable } from '@/core/components/touchable';
import { joinSpokenParts } from '@/core/i18n/join-text';
import { strings } from '@/core/i18n/strings';
import { SPACING } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/theme-context';

const SEVERITY_ORDER = ['major', 'minor', 'info'] as const;
const SEVERITY_ICONS = {
  major: OctagonAlert,
  minor: TriangleAlert,
  info: Info,
};

interface BoardMessagesProps {
  readonly messages: readonly DisruptionMessage[];
}

/** Shows the start of the most severe message, and all of them once tapped. */
export function BoardMessages({ messages }: BoardMessagesProps): ReactNode {
  const { colors } = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  if (messages.length === 0) return null;

  const visibleMessages = SEVERITY_ORDER.flatMap((severity) =>
    messages.filter((message) => message.severity === severity)
  ).slice(0, isExpanded ? undefined : 1);
  const hiddenCount = messages.length - visibleMessages.length;
  const moreText = hiddenCount > 0 && strings.boards.moreMessages(hiddenCount);
  return (
    <Touchable
      testID="disruption-banner"
      aria-expanded={isExpanded}
      aria-label={joinSpokenParts([
        ...visibleMessages.flatMap(({ severity, text }) => [
          strings.boards.severities[severity],
          text,
        ]),
        moreText,
      ])}
      onPress={() => setIsExpanded(!isExpanded)}
      style={[
        noticeStyles.frame,
        styles.banner,
        isExpanded && styles.expanded,
        { borderColor: colors.text },
      ]}
    >
      <View style={styles.messages}>
        {visibleMessages.map(({ severity, text }, index) => (
          <View
            key={index}
            testID="disruption-message"
            style={[styles.message, isExpanded && styles.expanded]}
          >
            <AppIcon icon={SEVERITY_ICONS[severity]} />
            <View style={noticeStyles.text}>
              <AppText
                variant="detail"
                numberOfLines={isExpanded ? undefined : 2}
              >
                {isExpanded ? text : text.replace(/\s+/g, ' ')}
              </AppText>
              {moreText && <AppText variant="captionBold">{moreText}</AppText>}
            </View>
          </View>
        ))}
      </View>
      <AppIcon icon={isExpanded ? ChevronUp : ChevronDown} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.s },
  expanded: { alignItems: 'flex-start' },
  messages: { flex: 1, gap: SPACING.m },
  message: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
});
