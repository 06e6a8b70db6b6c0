import type { TouchableProps } from '../touchable';

/** A row of several cells. A screen reader speaks `aria-label` in their place. */
export type RowButtonProps = TouchableProps;
