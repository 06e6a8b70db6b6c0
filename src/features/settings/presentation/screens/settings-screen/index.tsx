import Constants from 'expo-constants';
import { ok } from 'neverthrow';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/core/components/app-text';
import { ChipGroup } from '@/core/components/chip';
import { Message } from '@/core/components/message-view';
import { Screen } from '@/core/components/screen';
import { getErrorText } from '@/core/errors/app-error';
import { joinDetails } from '@/core/i18n/join-text';
import { strings } from '@/core/i18n/strings';
import { SPACING } from '@/core/theme/theme';
import { useDependencies } from '@/dependencies';

import { type Settings, settingsSchema } from '../../../domain/settings';
import { SettingsCredits } from './_settings-credits';
import { SettingsThemes } from './_settings-themes';

const TEXT_SIZE_OPTIONS = settingsSchema.shape.textSize.options.map(
  (value) => ({
    value,
    label: strings.settings.textSizes[value],
  })
);

function Section({
  title,
  children,
}: {
  readonly title: string;
  readonly children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.section}>
      <AppText variant="headline" headingLevel={2}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function SettingsScreen(): ReactNode {
  const text = strings.settings;
  const { settingsStore } = useDependencies();
  const state = useStore(settingsStore);
  const version = Constants.expoConfig?.version;

  function updateSettings(fields: Partial<Settings>): void {
    void settingsStore.updateValue((settings) =>
      ok({ ...settings, ...fields })
    );
  }

  return (
    <Screen title={text.title}>
      <ScrollView contentContainerStyle={styles.content}>
        {state.status === 'failed' && (
          <Message
            title={getErrorText(state.error)}
            actions={[
              {
                label: strings.common.retry,
                onPress: () => void settingsStore.loadValue(),
              },
            ]}
          />
        )}
        <Section title={text.theme}>
          <SettingsThemes
            settings={state.value}
            onChange={(theme) => updateSettings({ theme })}
          />
        </Section>
        <Section title={text.textSize}>
          <ChipGroup
            label={text.textSize}
            options={TEXT_SIZE_OPTIONS}
            value={state.value.textSize}
            onChange={(textSize) => updateSettings({ textSize })}
          />
        </Section>
        <Section title={text.privacy}>
          <AppText variant="detailBold">{text.privacySummary}</AppText>
          {text.privacyStatement.map((paragraph) => (
            <AppText key={paragraph} variant="detail" color="secondaryText">
              {paragraph}
            </AppText>
          ))}
        </Section>
        <Section title={text.dataSources}>
          <SettingsCredits />
          <AppText variant="detail" color="secondaryText">
            {text.independence}
          </AppText>
        </Section>
        <AppText variant="detailBold" style={styles.version}>
          {joinDetails([
            strings.common.appName,
            version && text.version(version),
          ])}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.xl,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.l,
  },
  section: { gap: SPACING.s },
  version: { textAlign: 'center' },
});
