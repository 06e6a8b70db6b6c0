import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/core/components/app-text';
import { Message } from '@/core/components/message-view';
import { TextButton } from '@/core/components/text-button';
import { getErrorText } from '@/core/errors/app-error';
import { strings } from '@/core/i18n/strings';
import { LAYOUT, SPACING } from '@/core/theme/theme';
import { useDependencies } from '@/dependencies';

import type { SavedRoute } from '../../../domain/saved-route';
import { PlannerRouteRow } from './_planner-route-row';

export function PlannerRoutes({
  onEditLabel,
}: {
  readonly onEditLabel: (route: SavedRoute) => void;
}): ReactNode {
  const { savedRoutesStore } = useDependencies();
  const state = useStore(savedRoutesStore);
  const [isEditing, setIsEditing] = useState(false);
  useEffect(() => void savedRoutesStore.loadValue(), [savedRoutesStore]);

  const isEmpty = state.value.length === 0;
  if (isEmpty && isEditing) setIsEditing(false);

  return (
    <View style={styles.list}>
      <View style={styles.header}>
        <AppText variant="headline" headingLevel={2} style={styles.text}>
          {strings.journeys.savedRoutes}
        </AppText>
        {!isEmpty && (
          <TextButton
            label={isEditing ? strings.common.done : strings.journeys.edit}
            aria-label={
              isEditing ? strings.common.done : strings.journeys.editRoutes
            }
            onPress={() => setIsEditing(!isEditing)}
          />
        )}
      </View>
      {state.status === 'failed' && (
        <Message
          title={getErrorText(state.error)}
          actions={[
            {
              label: strings.common.retry,
              onPress: () => void savedRoutesStore.loadValue(),
            },
          ]}
        />
      )}
      {state.status === 'ready' && isEmpty && (
        <AppText variant="detail" color="secondaryText" style={styles.text}>
          {strings.journeys.noSavedRoutes}
        </AppText>
      )}
      {state.value.map((route, index) => (
        <PlannerRouteRow
          key={route.id}
          route={route}
          index={index}
          isEditing={isEditing}
          onEditLabel={() => onEditLabel(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: LAYOUT.touchTargetSize,
  },
  text: { flexShrink: 1, paddingHorizontal: SPACING.xs },
});
