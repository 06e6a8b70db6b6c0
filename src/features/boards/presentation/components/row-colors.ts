import type { ColorName, TextColorName } from '@/core/theme/theme';

import type { RowStatus } from '../../domain/describe-departure';

interface RowColors {
  readonly fill: ColorName;
  readonly primary: TextColorName;
  readonly secondary: TextColorName;
}

export const ROW_COLORS: Readonly<Record<RowStatus, RowColors>> = {
  normal: { fill: 'surface', primary: 'text', secondary: 'secondaryText' },
  past: { fill: 'surface', primary: 'staleText', secondary: 'staleText' },
  delayed: {
    fill: 'delayedFill',
    primary: 'delayedText',
    secondary: 'delayedText',
  },
  cancelled: {
    fill: 'cancelledFill',
    primary: 'cancelledText',
    secondary: 'cancelledText',
  },
};
