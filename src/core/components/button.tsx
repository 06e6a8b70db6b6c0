import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT, RADII, SPACING } from '../theme/theme';
import { useAppTheme } from '../theme/theme-context';
import { AppIcon } from './app-icon';
import { AppText } from './app-text';
import { Touchable, type TouchableProps } from './touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  readonly label: string;
  readonly icon?: LucideIcon;
  readonly variant?: 'filled' | 'outlined';
}

export function Button({
  label,
  icon,
  variant = 'filled',
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const isFilled = variant === 'filled';
  const color = isFilled ? 'inverseText' : 'text';
  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.button,
        { borderColor: colors.text },
        isFilled && { backgroundColor: colors.text },
        style,
      ]}
    >
      {icon && <AppIcon icon={icon} size="m" color={color} />}
      <AppText variant="headline" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Buttons side by side, or stacked where they do not fit. The first is filled. */
export function ButtonRow({
  buttons,
}: {
  readonly buttons: readonly ButtonProps[];
}): ReactNode {
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <Button
          key={button.label}
          variant={index === 0 ? 'filled' : 'outlined'}
          style={styles.rowButton}
          {...button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
    minHeight: LAYOUT.controlHeight,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
    borderWidth: 1,
    borderRadius: RADII.l,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.s,
  },
  rowButton: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
