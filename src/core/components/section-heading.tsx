import type { ReactNode } from 'react';

import { SPACING } from '../theme/theme';
import { AppText } from './app-text';

export function SectionHeading({
  title,
}: {
  readonly title: string;
}): ReactNode {
  return (
    <AppText
      variant="headline"
      headingLevel={2}
      style={{ paddingHorizontal: SPACING.xs, paddingTop: SPACING.s }}
    >
      {title}
    </AppText>
  );
}
