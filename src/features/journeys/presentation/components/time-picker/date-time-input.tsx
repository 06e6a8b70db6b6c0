import DateTimePicker from '@react-native-community/datetimepicker';
import { UK_TIME_ZONE } from '@rightaway/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppTheme } from '@/core/theme/theme-context';

import {
  getUkLocalTime,
  resolveUkLocalTime,
} from '../../../domain/journey-time';
import type { DateTimeInputProps } from './time-picker.types';

/** The date and time wheels of iOS. */
export function DateTimeInput({
  value,
  minimumTime,
  onChange,
}: DateTimeInputProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <DateTimePicker
      testID="date-time-input"
      mode="datetime"
      display="spinner"
      locale="en-GB"
      themeVariant="dark"
      textColor={colors.text}
      timeZoneName={UK_TIME_ZONE}
      minimumDate={minimumTime}
      value={resolveUkLocalTime(value, minimumTime) ?? minimumTime}
      onValueChange={(_event, time) => onChange(getUkLocalTime(time))}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', maxWidth: '100%' },
});
