import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderRoutes } from '@/testing/render-routes';

import { NotFoundScreen } from './not-found-screen';

test('an unknown link leads back to the boards', async () => {
  await renderRoutes(
    { index: () => <Text>Home</Text>, '+not-found': NotFoundScreen },
    { initialUrl: '/no/such/page' }
  );
  await fireEvent.press(
    await screen.findByRole('button', { name: 'Go to my boards' })
  );
  expect(await screen.findByText('Home')).toBeOnTheScreen();
});
