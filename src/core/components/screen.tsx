import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { strings } from '../i18n/strings';
import { navigateBack } from '../navigation/navigate-back';
import { LAYOUT, SPACING } from '../theme/theme';
import { useAppTheme } from '../theme/theme-context';
import { AppText } from './app-text';
import { IconButton } from './icon-button';

/** A modal screen inside another must not add a second main landmark. */
const IsInsideScreenContext = createContext(false);

/** The background of a screen, with its content clear of the system bars and the keyboard. */
export function ScreenContainer({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const { colors } = useAppTheme();
  const isNested = useContext(IsInsideScreenContext);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <SafeAreaView role={isNested ? undefined : 'main'} style={styles.fill}>
        <IsInsideScreenContext value>{children}</IsInsideScreenContext>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

export function HeaderBar({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.headerBorder, { borderColor: colors.divider }]}>
      <View style={[styles.column, styles.header]}>{children}</View>
    </View>
  );
}

interface ScreenProps {
  readonly title: string;
  /** A control at the end of the header. */
  readonly action?: ReactNode;
  readonly onBack?: () => void;
  readonly children: ReactNode;
}

/** A screen with a back button, a title and one centred column of content. */
export function Screen({
  title,
  action,
  onBack = navigateBack,
  children,
}: ScreenProps): ReactNode {
  return (
    <ScreenContainer>
      <HeaderBar>
        <IconButton
          icon={ChevronLeft}
          label={strings.common.back}
          onPress={onBack}
        />
        <AppText
          variant="title"
          headingLevel={1}
          numberOfLines={2}
          style={styles.fill}
        >
          {title}
        </AppText>
        {action}
      </HeaderBar>
      <View style={[styles.column, styles.fill]}>{children}</View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: LAYOUT.contentMaxWidth,
  },
  headerBorder: { borderBottomWidth: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.s,
  },
});
