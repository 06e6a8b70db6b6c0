import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createClock } from '@/core/time/clock';
import { renderWithProviders } from '@/testing/render-app';

import { TimePicker } from './time-picker';

// Only the native modules are replaced, so the library's own JavaScript runs.
const mockOpenDateDialog = jest.fn();
const mockOpenTimeDialog = jest.fn();
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
  () => ({ open: (options: object) => mockOpenDateDialog(options) })
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker',
  () => ({ open: (options: object) => mockOpenTimeDialog(options) })
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({})
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({})
);

const NOW = new Date('2027-09-17T11:00:00Z');
const UK_DAY_START_MS = Date.parse('2027-09-16T23:00:00Z');

async function renderPicker() {
  const callbacks = { onSelect: jest.fn(), onClose: jest.fn() };
  await renderWithProviders(
    <TimePicker title="Depart at" initialTime={NOW} {...callbacks} />,
    {
      overrides: { clock: { ...createClock(), getNow: () => NOW } },
    }
  );
  return callbacks;
}

/** Each case is the instant that the native picker reports, and the selected one. */
const PICKED_TIMES = [
  ['07:00 BST', '2027-09-18T06:00:00Z', '2027-09-18T06:00:00Z'],
  ['the first repeated 01:30', '2027-10-31T01:30:00Z', '2027-10-31T00:30:00Z'],
];

if (Platform.OS === 'ios') {
  it.each(PICKED_TIMES)(
    'selects %s on wheels in UK time',
    async (_title, reported, expected) => {
      const { onSelect } = await renderPicker();
      const wheels = await screen.findByTestId('date-time-input');
      expect(wheels.props).toMatchObject({
        mode: 'datetime',
        displayIOS: 'spinner',
        timeZoneName: 'Europe/London',
        date: NOW.getTime(),
        minimumDate: UK_DAY_START_MS,
      });

      await fireEvent(wheels, 'change', {
        nativeEvent: { timestamp: Date.parse(reported) },
      });
      expect(onSelect).not.toHaveBeenCalled();
      await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
      expect(onSelect.mock.calls).toEqual([[new Date(expected)]]);
    }
  );

  it('selects nothing on Cancel, and no fixed time on Now', async () => {
    const { onSelect, onClose } = await renderPicker();
    await fireEvent.press(
      await screen.findByRole('button', { name: 'Cancel' })
    );
    await fireEvent.press(screen.getByRole('button', { name: 'Now' }));
    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onSelect.mock.calls).toEqual([[undefined]]);
  });
} else {
  beforeEach(() => {
    mockOpenDateDialog.mockReset();
    mockOpenTimeDialog.mockReset();
  });

  it.each(PICKED_TIMES)(
    'selects %s in a date step and a time step, in UK time',
    async (_title, reported, expected) => {
      const pickedDateMs = Date.parse(`${reported.slice(0, 10)}T11:00:00Z`);
      mockOpenDateDialog.mockResolvedValue({
        action: 'dateSetAction',
        timestamp: pickedDateMs,
      });
      mockOpenTimeDialog.mockResolvedValue({
        action: 'timeSetAction',
        timestamp: Date.parse(reported),
      });
      const { onSelect } = await renderPicker();

      await waitFor(() =>
        expect(onSelect.mock.calls).toEqual([[new Date(expected)]])
      );
      const timeZoneName = 'Europe/London';
      expect(mockOpenDateDialog.mock.calls).toMatchObject([
        [{ timeZoneName, value: NOW.getTime(), minimumDate: UK_DAY_START_MS }],
      ]);
      expect(mockOpenTimeDialog.mock.calls).toMatchObject([
        [{ timeZoneName, value: pickedDateMs, is24Hour: true }],
      ]);
    }
  );

  it('selects nothing when the time step is dismissed', async () => {
    mockOpenDateDialog.mockResolvedValue({
      action: 'dateSetAction',
      timestamp: NOW.getTime(),
    });
    mockOpenTimeDialog.mockResolvedValue({ action: 'dismissedAction' });
    const { onSelect, onClose } = await renderPicker();
    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
    expect(onSelect).not.toHaveBeenCalled();
  });

  it('skips the time step on Now', async () => {
    mockOpenDateDialog.mockResolvedValue({ action: 'neutralButtonAction' });
    const { onSelect } = await renderPicker();
    await waitFor(() => expect(onSelect.mock.calls).toEqual([[undefined]]));
    expect(mockOpenDateDialog.mock.calls).toMatchObject([
      [{ dialogButtons: { neutral: { label: 'Now' } } }],
    ]);
    expect(mockOpenTimeDialog).not.toHaveBeenCalled();
  });
}
