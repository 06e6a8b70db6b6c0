import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { UK_TIME_ZONE } from '@rightaway/contract';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { strings } from '@/core/i18n/strings';
import { useDependencies } from '@/dependencies';

import {
  getUkDayStart,
  getUkLocalTime,
  resolveUkLocalTime,
} from '../../../domain/journey-time';
import type { TimePickerProps } from './time-picker.types';

/** Android has no combined picker, so its date dialog leads to its time dialog. */
export function TimePicker({
  initialTime,
  onSelect,
  onClose,
}: TimePickerProps): ReactNode {
  const { clock } = useDependencies();

  const openDialogs = useEffectEvent(() => {
    const sharedOptions = {
      timeZoneName: UK_TIME_ZONE,
      neutralButton: { label: strings.journeys.now },
      onNeutralButtonPress: () => onSelect(undefined),
      onDismiss: onClose,
      onError: onClose,
    };
    DateTimePickerAndroid.open({
      ...sharedOptions,
      mode: 'date',
      value: initialTime,
      minimumDate: getUkDayStart(clock.getNow()),
      onValueChange: (_dateEvent, date) =>
        DateTimePickerAndroid.open({
          ...sharedOptions,
          mode: 'time',
          value: date,
          is24Hour: true,
          // java.util.Calendar resolves October's repeated hour without regard to now.
          onValueChange: (_timeEvent, time) =>
            onSelect(resolveUkLocalTime(getUkLocalTime(time), clock.getNow())),
        }),
    });
  });
  useEffect(() => openDialogs(), []);

  return null;
}
