import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon, type AppIconProps } from './app-icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps
  extends AppIconProps, Omit<TouchableProps, 'children'> {
  readonly label: string;
}

export function IconButton({
  label,
  icon,
  size,
  color,
  isFilled,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, style]}
    >
      <AppIcon icon={icon} size={size} color={color} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
