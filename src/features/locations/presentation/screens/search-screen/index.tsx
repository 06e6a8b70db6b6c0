import { type Mode, modeSchema } from '@rightaway/contract';
import { type ReactNode, useState } from 'react';

import { ChipGroup } from '@/core/components/chip';
import { Screen } from '@/core/components/screen';
import { strings } from '@/core/i18n/strings';

import { LocationSearch } from '../../components/location-search';
import { useOpenBoard } from '../../hooks/use-open-board';

const MODE_OPTIONS = [
  { value: undefined, label: strings.locations.allModes },
  ...modeSchema.options.map((value) => ({
    value,
    label: strings.common.modes[value],
  })),
];

export function SearchScreen(): ReactNode {
  const [mode, setMode] = useState<Mode>();
  const openBoard = useOpenBoard();
  return (
    <Screen title={strings.locations.searchTitle}>
      <LocationSearch scope="all" mode={mode} onSelect={openBoard}>
        <ChipGroup
          label={strings.locations.modeFilterLabel}
          options={MODE_OPTIONS}
          value={mode}
          onChange={setMode}
        />
      </LocationSearch>
    </Screen>
  );
}
