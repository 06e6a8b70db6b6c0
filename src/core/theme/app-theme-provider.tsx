import { DarkTheme, ThemeProvider } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import {
  configureFonts,
  DefaultTheme,
  PaperProvider,
} from 'react-native-paper';

import { createTheme, type TextSize, type ThemeName } from './theme';
import { ThemeContext } from './theme-context';

interface AppThemeProviderProps {
  readonly themeName: ThemeName;
  readonly textSize: TextSize;
  readonly children: ReactNode;
}

/** Provides one set of tokens to the app, to Paper and to the navigator. */
export function AppThemeProvider({
  themeName,
  textSize,
  children,
}: AppThemeProviderProps): ReactNode {
  const themes = useMemo(() => {
    const app = createTheme(themeName, textSize);
    const { colors, typography } = app;
    return {
      app,
      // Importing Paper's dark theme would bundle all of its components.
      paper: {
        ...DefaultTheme,
        fonts: configureFonts({
          config: {
            ...typography.detailBold,
            fontWeight: 'normal',
            letterSpacing: 0,
          },
        }),
        colors: {
          ...DefaultTheme.colors,
          inverseSurface: colors.surface,
          inverseOnSurface: colors.text,
          inversePrimary: colors.text,
        },
      },
      navigation: {
        ...DarkTheme,
        colors: { ...DarkTheme.colors, background: colors.background },
      },
    };
  }, [themeName, textSize]);

  return (
    <ThemeContext value={themes.app}>
      <PaperProvider theme={themes.paper}>
        <ThemeProvider value={themes.navigation}>{children}</ThemeProvider>
      </PaperProvider>
    </ThemeContext>
  );
}
