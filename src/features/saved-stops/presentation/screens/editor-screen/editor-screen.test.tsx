import { fireEvent, screen } from '@testing-library/react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';

import { createLocation, createSavedStops } from '@/testing/board-fixtures';
import { createMemoryStorage } from '@/testing/memory-storage';
import { renderWithProviders } from '@/testing/render-app';

import { getSavedStopName } from '../../../domain/saved-stop';
import { EditorScreen } from '.';

// Unmounting the grid schedules a frame, which must not outlive the environment.
jest.useFakeTimers();
// The grid warns that its scroll view has no native tag, as no view has in Jest.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

function createStorage() {
  return createMemoryStorage({
    'saved-stops': createSavedStops(
      ['York', 'Leeds', 'Ely'].map((name, index) =>
        createLocation('train', `S${index}`, name)
      )
    ),
  });
}

async function renderEditor(storage = createStorage()) {
  await renderWithProviders(<EditorScreen />, { storage });
  return {
    storage,
    listStoredNames: () =>
      storage.getStoredValue('saved-stops').map(getSavedStopName),
  };
}

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

it('reorders by accessibility action and by button', async () => {
  const { listStoredNames } = await renderEditor();
  const handle = await screen.findByRole('adjustable', {
    name: 'Position of Ely',
  });
  await fireEvent(handle, 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(listStoredNames()).toEqual(['York', 'Ely', 'Leeds']);
  expect(handle).toHaveAccessibilityValue({ text: '2 of 3' });

  await pressButton('Reorder');
  await pressButton('Move York down');
  expect(listStoredNames()).toEqual(['Ely', 'York', 'Leeds']);
  expect(screen.getByRole('button', { name: 'Move Ely up' })).toBeDisabled();
});

it('deletes a stop, and Undo restores its position', async () => {
  const { listStoredNames } = await renderEditor();
  await pressButton('Delete Leeds');
  expect(listStoredNames()).toEqual(['York', 'Ely']);
  await pressButton('Undo');
  expect(listStoredNames()).toEqual(['York', 'Leeds', 'Ely']);
});

it('keeps a typed name through a failed write and Android’s back button', async () => {
  const { storage, listStoredNames } = await renderEditor();
  await pressButton('Rename Leeds');
  const field = screen.getByPlaceholderText('Leeds');
  await fireEvent.changeText(field, ' Work ');
  const [dialog] = screen.container.queryAll(({ type }) => type === 'Modal');
  await fireEvent(dialog!, 'requestClose');
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();

  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  await pressButton('Save');
  expect(
    screen.getByRole('alert', { name: /Couldn’t save/ })
  ).toBeOnTheScreen();

  await pressButton('Save');
  expect(listStoredNames()).toEqual(['York', 'Work', 'Ely']);
  expect(field).not.toBeOnTheScreen();
});

it('offers Search when no stop is saved', async () => {
  await renderEditor(createMemoryStorage());
  expect(await screen.findByText('No saved stops yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
});

it('shows a failed read as an error, and the stops on Retry', async () => {
  const storage = createStorage();
  const getItem = jest
    .spyOn(storage, 'getItem')
    .mockRejectedValue(new Error('I/O error'));
  await renderEditor(storage);
  await screen.findByText('Couldn’t open your saved stops');
  expect(screen.queryByText('No saved stops yet')).toBeNull();

  getItem.mockRestore();
  await pressButton('Retry');
  expect(await screen.findAllByTestId('saved-stop')).toHaveLength(3);
});
