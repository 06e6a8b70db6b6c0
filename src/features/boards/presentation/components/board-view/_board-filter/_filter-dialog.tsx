import type { Departure, Mode } from '@rightaway/contract';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Chip, ChipGroup } from '@/core/components/chip';
import { ModalDialog } from '@/core/components/modal-dialog';
import { strings } from '@/core/i18n/strings';
import { SPACING } from '@/core/theme/theme';

import {
  type BoardFilter,
  listFilterOptions,
} from '../../../../domain/board-filter';

interface FilterDialogProps {
  readonly mode: Mode;
  readonly departures: readonly Departure[];
  readonly filter: BoardFilter | undefined;
  readonly onApply: (filter: BoardFilter | undefined) => void;
  readonly onClose: () => void;
}

function listSelectedOptions(
  filter: BoardFilter | undefined
): readonly string[] {
  if (filter?.kind === 'terminal') return [filter.terminal];
  return filter?.kind === 'routes' ? filter.routes : [];
}

/** Offers the board's bus routes or terminals, or says why it has none. */
export function FilterDialog({
  mode,
  departures,
  filter,
  onApply,
  onClose,
}: FilterDialogProps): ReactNode {
  const [draft, setDraft] = useState(filter);
  const title = strings.boards.filterTitles[mode];
  const selectedOptions = listSelectedOptions(draft);
  const options = listFilterOptions([
    ...listSelectedOptions(filter),
    ...departures.map(({ route, terminal }) =>
      mode === 'bus' ? route : terminal
    ),
  ]);

  function toggleRoute(route: string): void {
    const routes = options.filter(
      (option) => selectedOptions.includes(option) !== (option === route)
    );
    setDraft(routes.length > 0 ? { kind: 'routes', routes } : undefined);
  }

  function applyDraft(): void {
    onClose();
    onApply(draft);
  }

  if (options.length === 0) {
    return (
      <ModalDialog
        title={title}
        actions={[{ label: strings.common.close, onPress: onClose }]}
        onClose={onClose}
      >
        <AppText color="secondaryText">
          {strings.boards.noFilterOptions[mode]}
        </AppText>
      </ModalDialog>
    );
  }
  return (
    <ModalDialog
      title={title}
      actions={[
        { label: strings.boards.applyFilter, onPress: applyDraft },
        { label: strings.common.cancel, onPress: onClose },
      ]}
      onClose={onClose}
    >
      {mode === 'air' ? (
        <ChipGroup
          label={title}
          options={options.map((value) => ({
            value,
            label: strings.boards.terminal(value),
          }))}
          value={selectedOptions[0] ?? ''}
          onChange={(terminal) => setDraft({ kind: 'terminal', terminal })}
        />
      ) : (
        <View
          role="group"
          aria-label={title}
          style={{
            flexDirection: 'row',
            flexWrap: 'wrap',
            columnGap: SPACING.s,
          }}
        >
          {options.map((route) => (
            <Chip
              key={route}
              role="checkbox"
              label={route}
              isSelected={selectedOptions.includes(route)}
              onPress={() => toggleRoute(route)}
            />
          ))}
        </View>
      )}
    </ModalDialog>
  );
}
