import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT, RADII, SPACING } from '../theme/theme';
import { useAppTheme } from '../theme/theme-context';
import { AppText } from './app-text';
import { type ButtonProps, ButtonRow } from './button';

interface ModalDialogProps {
  readonly title: string;
  readonly actions: readonly ButtonProps[];
  /** Called for Android's back button and the Escape key. */
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** Open while mounted. A tap outside does not close it, so no input is lost. */
export function ModalDialog({
  title,
  actions,
  onClose,
  children,
}: ModalDialogProps): ReactNode {
  const { colors } = useAppTheme();
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <View
          style={[
            styles.card,
            {
              marginTop: top + SPACING.l,
              marginBottom: bottom + SPACING.l,
              backgroundColor: colors.surface,
              borderColor: colors.inactive,
            },
          ]}
        >
          <AppText variant="title" headingLevel={2} style={styles.section}>
            {title}
          </AppText>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.section, styles.content]}
          >
            {children}
          </ScrollView>
          <View style={styles.section}>
            <ButtonRow buttons={actions} />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.l,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: LAYOUT.dialogMaxWidth,
    paddingVertical: SPACING.l,
    borderWidth: 1,
    borderRadius: RADII.l,
  },
  section: { paddingHorizontal: SPACING.l },
  content: { gap: SPACING.m, paddingVertical: SPACING.m },
});
