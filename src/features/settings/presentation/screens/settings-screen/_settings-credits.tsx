import { Link } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { listStyles } from '@/core/components/list-row';
import { Touchable } from '@/core/components/touchable';
import { strings } from '@/core/i18n/strings';
import { SPACING } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/theme-context';

export function SettingsCredits(): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.list}>
      {strings.settings.credits.map(({ subject, credit, url }) => (
        <Link key={subject} asChild href={url} target="_blank" rel="noreferrer">
          {/* Link's slot accepts a style object, not an array. */}
          <Touchable
            role="link"
            style={{ ...listStyles.row, backgroundColor: colors.surface }}
          >
            <View style={listStyles.rowText}>
              <AppText variant="detailBold">{subject}</AppText>
              <AppText variant="detail" color="secondaryText">
                {credit}
              </AppText>
            </View>
            <AppIcon icon={ExternalLink} size="s" color="secondaryText" />
          </Touchable>
        </Link>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
});
