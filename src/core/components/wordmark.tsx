import type { ReactNode } from 'react';

import { strings } from '../i18n/strings';
import { SPACING } from '../theme/theme';
import { AppText } from './app-text';

export function Wordmark(): ReactNode {
  return (
    <AppText
      variant="wordmark"
      headingLevel={1}
      allowFontScaling={false}
      style={{ marginBottom: SPACING.l }}
    >
      {strings.common.appName}
    </AppText>
  );
}
