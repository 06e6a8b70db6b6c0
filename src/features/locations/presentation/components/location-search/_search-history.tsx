import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/core/components/app-text';
import { MessageView } from '@/core/components/message-view';
import { TextButton } from '@/core/components/text-button';
import { strings } from '@/core/i18n/strings';
import { SPACING } from '@/core/theme/theme';
import { useDependencies } from '@/dependencies';

import { type SearchContentProps, SearchList } from './_search-list';

/** The recent locations of `mode`, or a prompt when there are none. */
export function SearchHistory({
  text,
  mode,
  onSelect,
}: SearchContentProps): ReactNode {
  const { recentLocationsStore } = useDependencies();
  const { status, value } = useStore(recentLocationsStore);
  useEffect(
    () => void recentLocationsStore.loadValue(),
    [recentLocationsStore]
  );
  const locations = useMemo(
    () => value.filter((location) => !mode || location.mode === mode),
    [value, mode]
  );

  if (status === 'loading') return null;
  if (locations.length === 0) {
    return (
      <MessageView
        icon={Search}
        title={text.promptTitle}
        message={text.promptMessage}
      />
    );
  }
  return (
    <>
      <View style={styles.header}>
        <AppText variant="headline" color="secondaryText" headingLevel={2}>
          {strings.locations.recentTitle}
        </AppText>
        <TextButton
          label={strings.locations.clearRecent}
          onPress={recentLocationsStore.clearLocations}
        />
      </View>
      <SearchList locations={locations} onSelect={onSelect} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.m,
  },
});
