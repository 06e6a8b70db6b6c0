import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';

import { type ColorName, ICON_SIZES } from '../theme/theme';
import { useAppTheme } from '../theme/theme-context';

export interface AppIconProps {
  /** Import each from `lucide-react-native/icons/<name>`: Metro bundles all of a barrel. */
  readonly icon: LucideIcon;
  readonly size?: keyof typeof ICON_SIZES;
  readonly color?: ColorName;
  readonly isFilled?: boolean;
}

/** A decorative icon. The control or row around it carries the label. */
export const AppIcon = memo(function AppIcon({
  icon: Icon,
  size = 'l',
  color = 'text',
  isFilled = false,
}: AppIconProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Icon
      aria-hidden
      size={ICON_SIZES[size]}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      style={{ flexShrink: 0 }}
    />
  );
});
