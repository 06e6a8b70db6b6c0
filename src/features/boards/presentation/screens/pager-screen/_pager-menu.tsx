import { router } from 'expo-router';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { HeaderBar } from '@/core/components/screen';
import { Touchable } from '@/core/components/touchable';
import { strings } from '@/core/i18n/strings';
import { RADII, SPACING } from '@/core/theme/theme';

const { menu } = strings.boards;
const MENU_ITEMS = [
  { label: menu.search, icon: Search, href: '/search' },
  { label: menu.nearby, icon: LocateFixed, href: '/nearby-stops' },
  { label: menu.journeys, icon: Route, href: '/planner' },
  { label: menu.edit, icon: ListOrdered, href: '/edit' },
  { label: menu.settings, icon: Settings, href: '/settings' },
] as const;

export function PagerMenu(): ReactNode {
  return (
    <HeaderBar>
      <View role="navigation" style={styles.menu}>
        {MENU_ITEMS.map(({ label, icon, href }) => (
          <Touchable
            key={href}
            onPress={() => router.navigate(href)}
            style={styles.item}
          >
            <AppIcon icon={icon} />
            <AppText
              variant="caption"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1, flexDirection: 'row' },
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '17%',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingTop: SPACING.xs,
    borderRadius: RADII.m,
  },
});
