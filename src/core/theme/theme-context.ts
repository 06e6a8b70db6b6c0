import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { createTheme, LAYOUT, type Theme } from './theme';

export const ThemeContext = createContext(createTheme('amber', 'normal'));

export function useAppTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns the factor by which text grows, for sizing the space around it. */
export function useTextScale(): number {
  return useAppTheme().textScale * useWindowDimensions().fontScale;
}

/** Returns how many boards fit side by side: 1 below the wide breakpoint. */
export function useColumnCount(): number {
  const { width } = useWindowDimensions();
  return width < LAYOUT.wideBreakpoint
    ? 1
    : Math.floor(width / LAYOUT.boardMinWidth);
}

/** Returns the width of one column, in points of unscaled text. */
export function useTextWidth(): number {
  const columnWidth = useWindowDimensions().width / useColumnCount();
  return Math.min(columnWidth, LAYOUT.contentMaxWidth) / useTextScale();
}
