import type { ComponentType } from 'react';

import { Touchable } from '../touchable';
import type { RowButtonProps } from './row-button.types';

export const RowButton: ComponentType<RowButtonProps> = Touchable;
