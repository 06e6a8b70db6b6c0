import type { TouchableProps } from '../touchable';

/** A row of several cells that a screen reader speaks as one sentence. */
export interface RowButtonProps extends TouchableProps {
  readonly 'aria-label': string;
}
