import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useState } from 'react';

import { MessageView } from '@/core/components/message-view';
import { RenameDialog } from '@/core/components/rename-dialog';
import { Screen } from '@/core/components/screen';
import { TextButton } from '@/core/components/text-button';
import { strings } from '@/core/i18n/strings';
import { useDependencies } from '@/dependencies';

import type { SavedStop } from '../../../domain/saved-stop';
import { SavedStopsFailure } from '../../components/saved-stops-failure';
import { useSavedStops } from '../../stores/use-saved-stops';
import { EditorList } from './_editor-list';

export function EditorScreen(): ReactNode {
  const text = strings.savedStopsEditor;
  const { savedStopsStore } = useDependencies();
  const state = useSavedStops();
  const [hasMoveButtons, setHasMoveButtons] = useState(false);
  const [renamedStop, setRenamedStop] = useState<SavedStop>();
  return (
    <Screen
      title={text.title}
      action={
        (state.value.length > 1 || hasMoveButtons) && (
          <TextButton
            label={hasMoveButtons ? strings.common.done : text.reorder}
            onPress={() => setHasMoveButtons(!hasMoveButtons)}
          />
        )
      }
    >
      {state.status === 'failed' ? (
        <SavedStopsFailure />
      ) : state.value.length === 0 ? (
        <MessageView
          icon={Star}
          title={strings.boards.noSavedStopsTitle}
          message={text.emptyMessage}
          actions={[
            {
              label: strings.boards.menu.search,
              icon: Search,
              onPress: () => router.replace('/search'),
            },
          ]}
        />
      ) : (
        <EditorList
          stops={state.value}
          hasMoveButtons={hasMoveButtons}
          onRename={setRenamedStop}
        />
      )}
      {renamedStop && (
        <RenameDialog
          title={text.rename(renamedStop.location.name)}
          fieldLabel={text.name}
          placeholder={renamedStop.location.name}
          hint={text.nameHint}
          initialText={renamedStop.label}
          onSave={(label) => savedStopsStore.renameStop(renamedStop.id, label)}
          onClose={() => setRenamedStop(undefined)}
        />
      )}
    </Screen>
  );
}
