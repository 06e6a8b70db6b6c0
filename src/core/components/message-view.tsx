import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LAYOUT, SPACING } from '../theme/theme';
import { AppIcon } from './app-icon';
import { AppText } from './app-text';
import { type ButtonProps, ButtonRow } from './button';

interface MessageProps {
  readonly icon?: LucideIcon;
  /** Content above the title. */
  readonly header?: ReactNode;
  readonly title: string;
  readonly message?: string;
  readonly actions?: readonly ButtonProps[];
}

/** An empty or error state for use inside a list or another scroll view. */
export function Message({
  icon,
  header,
  title,
  message,
  actions,
}: MessageProps): ReactNode {
  return (
    <View style={styles.message}>
      {header}
      {icon && <AppIcon icon={icon} size="xl" color="secondaryText" />}
      <AppText variant="title" headingLevel={2} style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondaryText" style={styles.text}>
          {message}
        </AppText>
      )}
      {actions && (
        <View style={styles.actions}>
          <ButtonRow buttons={actions} />
        </View>
      )}
    </View>
  );
}

/** An empty or error state that fills its parent and scrolls if it must. */
export function MessageView(props: MessageProps): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      <Message {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  message: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACING.m,
    width: '100%',
    maxWidth: LAYOUT.dialogMaxWidth,
    padding: SPACING.xl,
  },
  text: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', marginTop: SPACING.m },
});
