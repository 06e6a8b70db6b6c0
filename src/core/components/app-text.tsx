import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  FONT_FAMILIES,
  type TextColorName,
  type TextVariant,
  type Theme,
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

/** On web, a created style is one class list; a plain object is converted at each render. */
const textStyles = new Map<string, TextProps['style']>();

function getTextStyle(
  { name, textScale, typography, colors }: Theme,
  { variant, color }: Required<Pick<AppTextProps, 'variant' | 'color'>>
): TextProps['style'] {
  const key = `${name} ${textScale} ${variant} ${color}`;
  if (!textStyles.has(key)) {
    const { text } = StyleSheet.create({
      text: {
        ...typography[variant],
        color: colors[color],
        fontVariant: ['tabular-nums'],
      },
    });
    textStyles.set(key, text);
  }
  return textStyles.get(key);
}

export function AppText({
  variant = 'body',
  color = 'text',
  headingLevel,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const theme = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={
        theme.typography[variant].fontFamily === FONT_FAMILIES.dotMatrix
          ? DOT_MATRIX_MAX_FONT_SCALE
          : undefined
      }
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...textProps}
      style={[getTextStyle(theme, { variant, color }), style]}
    />
  );
}
