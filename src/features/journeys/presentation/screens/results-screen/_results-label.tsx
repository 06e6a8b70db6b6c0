import type { Leg } from '@rightaway/contract';
import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/core/components/app-icon';
import { AppText, type AppTextProps } from '@/core/components/app-text';
import { SPACING } from '@/core/theme/theme';
import { MODE_ICONS } from '@/features/locations/presentation/components/mode-icon';

export const LEG_ICONS: Readonly<Record<Leg['mode'], LucideIcon>> = {
  train: MODE_ICONS.train,
  bus: MODE_ICONS.bus,
  tube: TrainFrontTunnel,
  walk: Footprints,
};

interface ResultsLabelProps extends Pick<AppTextProps, 'variant' | 'color'> {
  readonly icon: LucideIcon;
  readonly text: string;
}

/** A line of detail after a small icon. */
export function ResultsLabel({
  icon,
  text,
  variant = 'detail',
  color = 'secondaryText',
}: ResultsLabelProps): ReactNode {
  return (
    <View style={styles.label}>
      <AppIcon icon={icon} size="s" color={color} />
      <AppText variant={variant} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + SPACING.xxs,
    maxWidth: '100%',
  },
  text: { flexShrink: 1 },
});
