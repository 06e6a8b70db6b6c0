import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { strings } from '../i18n/strings';
import { LAYOUT, RADII, SPACING } from '../theme/theme';
import { useAppTheme } from '../theme/theme-context';
import { AppIcon } from './app-icon';
import { IconButton } from './icon-button';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** The field's name for screen readers. */
  readonly label: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  readonly icon?: LucideIcon;
}

/** A single-line field with a clear button. Its frame shows the focus. */
export function TextField({
  label,
  icon,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, typography } = useAppTheme();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isEmpty = inputProps.value === '';
  // A line height misaligns the text of a single-line input on iOS.
  const { fontFamily, fontSize } = isEmpty
    ? typography.body
    : typography.headline;

  function clearText(): void {
    inputProps.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View
      style={[
        styles.frame,
        { borderColor: colors.text, outlineColor: colors.text },
        isFocused && styles.focusedFrame,
      ]}
    >
      {icon && <AppIcon icon={icon} />}
      <TextInput
        ref={inputRef}
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        keyboardAppearance="dark"
        placeholderTextColor={colors.staleText}
        cursorColor={colors.text}
        selectionColor={colors.inactive}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { fontFamily, fontSize, color: colors.text }]}
      />
      {!isEmpty && (
        <IconButton icon={X} label={strings.common.clear} onPress={clearText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingLeft: SPACING.m,
    paddingRight: SPACING.xxs,
    borderWidth: 1,
    borderRadius: RADII.l,
  },
  focusedFrame: { outlineStyle: 'solid', outlineWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: LAYOUT.controlHeight,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
