import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { LAYOUT, RADII } from '../theme/theme';
import { useAppTheme } from '../theme/theme-context';
import { useAnnouncement } from '../use-announcement';
import type { ToastStore } from './toast-store';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 10_000;

export function ToastHost({
  store,
}: {
  readonly store: ToastStore;
}): ReactNode {
  const { colors } = useAppTheme();
  const toast = useStore(store, (state) => state.toast);
  useAnnouncement(toast?.message);

  if (toast === undefined) return null;
  return (
    <Snackbar
      key={toast.id}
      visible
      duration={toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
      action={
        toast.action && {
          ...toast.action,
          contentStyle: styles.action,
          labelStyle: styles.actionLabel,
        }
      }
      onDismiss={store.dismissToast}
      wrapperStyle={styles.wrapper}
      style={[styles.toast, { borderColor: colors.text }]}
    >
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignSelf: 'center', maxWidth: LAYOUT.contentMaxWidth },
  toast: { borderWidth: 1, borderRadius: RADII.m },
  action: { minHeight: LAYOUT.touchTargetSize },
  actionLabel: { textDecorationLine: 'underline' },
});
