import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import * as rootLayout from '@/app/_layout';
import PagerScreen from '@/app/index';
import { createSavedStops, STATION } from '@/testing/board-fixtures';
import { createMemoryStorage } from '@/testing/memory-storage';

test('after a render error, Retry restores the app with its saved stops', async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const { items } = createMemoryStorage({
    'saved-stops': createSavedStops([STATION]),
  });
  await AsyncStorage.multiSet([...items]);
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) throw new Error('Render failure');
    return <PagerScreen />;
  }

  await renderRouter({ _layout: rootLayout, index: FailingScreen });
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  shouldThrow = false;
  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(
    await screen.findByRole('heading', { name: STATION.name })
  ).toBeOnTheScreen();
});
