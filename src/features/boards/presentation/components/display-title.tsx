import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { SPACING } from '@/core/theme/theme';
import { useAppTheme, useTextWidth } from '@/core/theme/theme-context';

/** The dot-matrix font is monospaced, at this fraction of its size. */
const CHARACTER_WIDTH_EM = 0.6;
const MIN_SIZE_RATIO = 0.72;

interface DisplayTitleProps {
  readonly title: string;
  readonly headingLevel: 1 | 2;
}

/** A name in the dot-matrix font. A long one shrinks, and then wraps. */
export function DisplayTitle({
  title,
  headingLevel,
}: DisplayTitleProps): ReactNode {
  const { typography, textScale } = useAppTheme();
  const { fontSize, lineHeight } = typography.display;
  const availableWidth = (useTextWidth() - SPACING.xxl) * textScale;
  const fittingRatio =
    availableWidth / (title.length * CHARACTER_WIDTH_EM * fontSize);
  const ratio = Math.min(1, Math.max(MIN_SIZE_RATIO, fittingRatio));
  return (
    <AppText
      variant="display"
      headingLevel={headingLevel}
      numberOfLines={3}
      style={{
        fontSize: Math.floor(fontSize * ratio),
        lineHeight: Math.round(lineHeight * ratio),
      }}
    >
      {title}
    </AppText>
  );
}
