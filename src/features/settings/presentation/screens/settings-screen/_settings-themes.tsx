import { formatUkTime } from '@rightaway/contract';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClockText } from '@/core/components/clock-text';
import { ListRow } from '@/core/components/list-row';
import { joinSpokenParts } from '@/core/i18n/join-text';
import { strings } from '@/core/i18n/strings';
import { createTheme, SPACING, type ThemeName } from '@/core/theme/theme';
import { ThemeContext } from '@/core/theme/theme-context';
import { useClockSelector } from '@/core/time/use-clock-selector';
import { useDependencies } from '@/dependencies';

import { type Settings, settingsSchema } from '../../../domain/settings';

interface SettingsThemesProps {
  readonly settings: Settings;
  readonly onChange: (themeName: ThemeName) => void;
}

/** Each option is drawn in its own theme, with the board's clock as a preview. */
export function SettingsThemes({
  settings,
  onChange,
}: SettingsThemesProps): ReactNode {
  const clockTime = useClockSelector(useDependencies().clock, formatUkTime);
  return (
    <View
      role="radiogroup"
      aria-label={strings.settings.theme}
      style={styles.group}
    >
      {settingsSchema.shape.theme.options.map((themeName) => {
        const theme = createTheme(themeName, settings.textSize);
        const { name, description } = strings.settings.themes[themeName];
        const isSelected = themeName === settings.theme;
        return (
          <ThemeContext key={themeName} value={theme}>
            <ListRow
              role="radio"
              aria-checked={isSelected}
              aria-label={joinSpokenParts([name, description])}
              icon={isSelected ? CircleCheck : Circle}
              title={name}
              subtitle={description}
              trailing={<ClockText aria-hidden time={clockTime} />}
              onPress={() => onChange(themeName)}
              style={[
                styles.option,
                { borderColor: theme.colors[isSelected ? 'text' : 'surface'] },
              ]}
            />
          </ThemeContext>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
  option: { borderWidth: 1 },
});
