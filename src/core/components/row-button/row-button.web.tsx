import type { ReactNode } from 'react';

import { Touchable } from '../touchable';
import type { RowButtonProps } from './row-button.types';

/**
 * A web button's own label must repeat its visible text word for word, which
 * leaves no room for "platform" before a number. So the sentence labels the
 * cells, and the button takes its name from its content.
 */
export function RowButton({
  'aria-label': sentence,
  children,
  ...touchableProps
}: RowButtonProps): ReactNode {
  return (
    <Touchable {...touchableProps}>
      <div role="group" aria-label={sentence} style={{ display: 'contents' }}>
        {children}
      </div>
    </Touchable>
  );
}
