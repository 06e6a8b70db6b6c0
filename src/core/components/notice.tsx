import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT, RADII, SPACING, type TextColorName } from '../theme/theme';
import { useAppTheme } from '../theme/theme-context';
import { useAnnouncement } from '../use-announcement';
import { AppIcon } from './app-icon';
import { AppText } from './app-text';

interface NoticeProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly message?: string;
  readonly color?: TextColorName;
  /** False on a page that is mounted but not visible. */
  readonly isAnnounced?: boolean;
}

/** An outlined banner, announced when it appears. */
export function Notice({
  icon,
  title,
  message,
  color = 'text',
  isAnnounced = true,
}: NoticeProps): ReactNode {
  const { colors } = useAppTheme();
  useAnnouncement(isAnnounced ? title : undefined);
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[noticeStyles.frame, { borderColor: colors[color] }]}
    >
      <AppIcon icon={icon} size="m" color={color} />
      <View style={noticeStyles.text}>
        <AppText variant="detailBold" color={color}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="detail" color="secondaryText">
            {message}
          </AppText>
        )}
      </View>
    </View>
  );
}

export const noticeStyles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    minHeight: LAYOUT.touchTargetSize,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
    borderWidth: 1,
    borderRadius: RADII.m,
  },
  text: { flex: 1 },
});
