import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT, RADII, SPACING } from '../theme/theme';
import { useAppTheme } from '../theme/theme-context';
import { AppIcon } from './app-icon';
import { AppText } from './app-text';
import { RowButton } from './row-button/row-button';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly subtitle?: string;
  readonly trailing?: ReactNode;
}

export function ListRow({
  icon,
  title,
  subtitle,
  trailing,
  style,
  ...touchableProps
}: ListRowProps): ReactNode {
  const { colors } = useAppTheme();
  const Row =
    touchableProps['aria-label'] === undefined ? Touchable : RowButton;
  return (
    <Row
      {...touchableProps}
      style={[listStyles.row, { backgroundColor: colors.surface }, style]}
    >
      <AppIcon icon={icon} />
      <View style={listStyles.rowText}>
        <AppText variant="headline">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="detail" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </Row>
  );
}

export function RowSeparator(): ReactNode {
  return <View style={listStyles.separator} />;
}

/** The geometry that every list shares. */
export const listStyles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.s, paddingBottom: SPACING.s },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    minHeight: LAYOUT.rowHeight,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
    borderRadius: RADII.m,
  },
  rowText: { flex: 1 },
  separator: { height: SPACING.xs },
});
