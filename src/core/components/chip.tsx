import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import { ICON_SIZES, RADII, SPACING } from '../theme/theme';
import { useAppTheme } from '../theme/theme-context';
import { AppIcon } from './app-icon';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Pick<TouchableProps, 'aria-label'> {
  readonly onPress: () => void;
  readonly label: string;
  readonly role: 'radio' | 'checkbox' | 'button';
  readonly isSelected: boolean;
  readonly trailingIcon?: LucideIcon;
}

/**
 * Paper draws the chip. The control around it supplies what Paper's lacks: a
 * 44-point target, and a checked state on web.
 */
export function Chip({
  label,
  role,
  isSelected,
  trailingIcon,
  ...touchableProps
}: ChipProps): ReactNode {
  const { colors } = useAppTheme();
  const color = isSelected ? 'inverseText' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      {...touchableProps}

      style={styles.target}
    >
      <View aria-hidden style={styles.content}>
        <PaperChip
          mode="outlined"
          accessibilityRole="none"
          style={[
            styles.chip,
            {
              borderColor: colors.text,
              backgroundColor: isSelected ? colors.text : 'transparent',
            },
          ]}
          textStyle={[
            styles.label,
            trailingIcon && styles.labelBeforeIcon,
            { color: colors[color] },
          ]}
        >
          {label}
        </PaperChip>
        {trailingIcon && (
          <View style={styles.icon}>
            <AppIcon icon={trailingIcon} size="s" color={color} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  /** The group's name for screen readers. */
  readonly label: string;
  readonly options: readonly {
    readonly value: Value;
    readonly label: string;
  }[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** A single choice among chips. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    borderRadius: RADII.pill,
  },
  content: { justifyContent: 'center', pointerEvents: 'none' },
  chip: { borderRadius: RADII.pill },
  label: { marginVertical: SPACING.s, flexShrink: 1 },
  labelBeforeIcon: { marginRight: SPACING.l + ICON_SIZES.s },
  icon: { position: 'absolute', right: SPACING.m },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.s },
});
