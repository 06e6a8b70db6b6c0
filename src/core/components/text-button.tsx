import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/theme';
import { AppText } from './app-text';
import { Touchable, type TouchableProps } from './touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  readonly label: string;
}

/** A button without a frame, for the end of a heading. */
export function TextButton({
  label,
  ...touchableProps
}: TextButtonProps): ReactNode {
  return (
    <Touchable {...touchableProps} style={styles.button}>
      <AppText variant="detailBold" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: SPACING.m },
  label: { textDecorationLine: 'underline' },
});
