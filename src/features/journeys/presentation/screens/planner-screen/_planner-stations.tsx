import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { Touchable } from '@/core/components/touchable';
import { joinSpokenParts } from '@/core/i18n/join-text';
import { strings } from '@/core/i18n/strings';
import { LAYOUT, RADII, SPACING } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/theme-context';
import { StationPicker } from '@/features/locations/presentation/components/station-picker';

import type { Endpoints } from '../../../domain/journey-form';

interface PlannerStationsProps {
  readonly endpoints: Partial<Endpoints>;
  readonly onChange: (endpoints: Partial<Endpoints>) => void;
}

export function PlannerStations({
  endpoints,
  onChange,
}: PlannerStationsProps): ReactNode {
  const { colors } = useAppTheme();
  const [activeField, setActiveField] = useState<keyof Endpoints>();

  function renderField(field: keyof Endpoints): ReactNode {
    const label = strings.journeys.endpoints[field];
    const station = endpoints[field];
    const text = station?.name ?? strings.journeys.chooseStation;
    return (
      <Touchable
        aria-label={joinSpokenParts([label, text])}
        onPress={() => setActiveField(field)}
        style={styles.field}
      >
        <AppText variant="detail" color="secondaryText">
          {label}
        </AppText>
        <AppText
          variant={station ? 'headline' : 'body'}
          color={station ? 'text' : 'staleText'}
        >
          {text}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={styles.fields}>
        {renderField('from')}
        <View style={[styles.divider, { backgroundColor: colors.divider }]} />
        {renderField('to')}
      </View>
      <IconButton
        icon={ArrowUpDown}
        label={strings.journeys.swapStations}
        onPress={() => onChange({ from: endpoints.to, to: endpoints.from })}
      />
      {activeField && (
        <StationPicker
          title={strings.journeys.endpoints[activeField]}
          onSelect={(station) => {
            setActiveField(undefined);
            onChange({ [activeField]: station });
          }}
          onClose={() => setActiveField(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xxs,
    borderRadius: RADII.m,
  },
  fields: { flex: 1 },
  field: {
    justifyContent: 'center',
    minHeight: LAYOUT.rowHeight,
    paddingLeft: SPACING.m,
    paddingVertical: SPACING.s,
  },
  divider: { height: 1, marginLeft: SPACING.m },
});
