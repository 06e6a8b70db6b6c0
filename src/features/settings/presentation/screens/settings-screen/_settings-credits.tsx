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

const ANCHOR_ATTRIBUTES = { target: '_blank', rel: 'noreferrer' } as const;
/** Link reads the attributes as props, and react-native-web from `hrefAttrs`. */
const LINK_PROPS = { ...ANCHOR_ATTRIBUTES, hrefAttrs: ANCHOR_ATTRIBUTES };

export function SettingsCredits(): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.list}>
      {strings.settings.credits.map(({ subject, credit, url }) => (
        <Link key={subject} asChild href={url} {...LINK_PROPS}>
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
