import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  FONT_FAMILIES,
  type TextColorName,
  type TextVariant,
} from '../theme/theme';
import { useAppTheme } from '../theme/theme-context';

/** Dot-matrix text is already large, and wide enough to push the rows away. */
const DOT_MATRIX_MAX_FONT_SCALE = 1.15;

export interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: TextColorName;
  /** Marks the text as a heading. Each screen has one of level 1. */
  readonly headingLevel?: 1 | 2 | 3;
}

export function AppText({
  variant = 'body',
  color = 'text',
  headingLevel,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { typography, colors } = useAppTheme();
  const typeStyle = typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={
        typeStyle.fontFamily === FONT_FAMILIES.dotMatrix
          ? DOT_MATRIX_MAX_FONT_SCALE
          : undefined
      }
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...textProps}
      style={[styles.text, typeStyle, { color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
