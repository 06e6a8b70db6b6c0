import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { RenameDialog } from '@/core/components/rename-dialog';
import { Screen } from '@/core/components/screen';
import { strings } from '@/core/i18n/strings';
import { LAYOUT, SPACING } from '@/core/theme/theme';
import { useDependencies } from '@/dependencies';

import { getRouteName, type SavedRoute } from '../../../domain/saved-route';
import { PlannerForm } from './_planner-form';
import { PlannerRoutes } from './_planner-routes';

export function PlannerScreen(): ReactNode {
  const { savedRoutesStore } = useDependencies();
  const [editedRoute, setEditedRoute] = useState<SavedRoute>();
  return (
    <Screen title={strings.journeys.title}>
      {/* The station picker is a descendant, so this view sees its taps first. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <PlannerForm />
        <PlannerRoutes onEditLabel={setEditedRoute} />
      </ScrollView>
      {editedRoute && (
        <RenameDialog
          title={getRouteName(editedRoute)}
          fieldLabel={strings.journeys.label}
          placeholder={strings.journeys.labelPlaceholder}
          hint={strings.journeys.labelHint}
          initialText={editedRoute.label}
          onSave={(label) =>
            savedRoutesStore.setRouteLabel(editedRoute.id, label)
          }
          onClose={() => setEditedRoute(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.m,
    padding: SPACING.s,
    paddingBottom: LAYOUT.toastClearance,
  },
});
