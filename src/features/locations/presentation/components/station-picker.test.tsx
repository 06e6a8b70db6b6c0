import { fireEvent, screen } from '@testing-library/react-native';

import { AIRPORT, STATION } from '@/testing/board-fixtures';
import { createMemoryStorage } from '@/testing/memory-storage';
import { renderWithProviders } from '@/testing/render-app';

import { createIndexOverrides } from '../../testing/index-overrides';
import { StationPicker } from './station-picker';

test('the picker offers only stations, recent or searched', async () => {
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  await renderWithProviders(<StationPicker title="From" {...handlers} />, {
    storage: createMemoryStorage({ 'recent-locations': [AIRPORT, STATION] }),
    overrides: createIndexOverrides(),
  });
  expect(await screen.findByText(STATION.name)).toBeOnTheScreen();
  expect(screen.queryByText(AIRPORT.name)).toBeNull();

  await fireEvent.changeText(screen.getByLabelText('Search stations'), 'man');
  await fireEvent.press(await screen.findByText('Manchester Piccadilly'));
  expect(screen.queryByText('Manchester Airport')).toBeNull();
  expect(handlers.onSelect.mock.calls).toMatchObject([[{ id: 'train-MAN' }]]);

  await fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(handlers.onClose).toHaveBeenCalledTimes(1);
});
