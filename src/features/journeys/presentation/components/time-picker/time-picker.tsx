import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';

import { Button } from '@/core/components/button';
import { ModalDialog } from '@/core/components/modal-dialog';
import { Notice } from '@/core/components/notice';
import { joinDetails } from '@/core/i18n/join-text';
import { strings } from '@/core/i18n/strings';
import { useDependencies } from '@/dependencies';

import {
  getUkDayStart,
  getUkLocalTime,
  resolveUkLocalTime,
} from '../../../domain/journey-time';
import { DateTimeInput } from './date-time-input';
import type { TimePickerProps } from './time-picker.types';

/** iOS and web: the platform's input in a dialog. */
export function TimePicker({
  title,
  initialTime,
  onSelect,
  onClose,
}: TimePickerProps): ReactNode {
  const { clock } = useDependencies();
  const [localTime, setLocalTime] = useState(() => getUkLocalTime(initialTime));
  const [errorText, setErrorText] = useState<string>();

  function confirmTime(): void {
    const now = clock.getNow();
    const time = resolveUkLocalTime(localTime, now);
    if (time === undefined) {
      setErrorText(strings.journeys.incompleteTime);
    } else if (time < getUkDayStart(now)) {
      setErrorText(strings.journeys.problems.earlier_day);
    } else {
      onSelect(time);
    }
  }

  return (
    <ModalDialog
      title={joinDetails([title, strings.journeys.ukTime])}
      onClose={onClose}
      actions={[
        { label: strings.common.done, onPress: confirmTime },
        { label: strings.common.cancel, onPress: onClose },
      ]}
    >
      <DateTimeInput
        value={localTime}
        minimumTime={getUkDayStart(clock.getNow())}
        onChange={(value) => {
          setLocalTime(value);
          setErrorText(undefined);
        }}
      />
      {errorText !== undefined && (
        <Notice icon={CircleAlert} color="errorText" title={errorText} />
      )}
      <Button
        variant="outlined"
        icon={Clock}
        label={strings.journeys.now}
        onPress={() => onSelect(undefined)}
      />
    </ModalDialog>
  );
}
