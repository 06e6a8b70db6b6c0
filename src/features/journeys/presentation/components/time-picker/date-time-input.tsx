import DateTimePicker from '@react-native-community/datetimepicker';
import { UK_TIME_ZONE } from '@rightaway/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/core/theme/theme';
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
    <View style={styles.container}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  // The wheels need 280 points, so they extend into the dialog's padding.
  container: { marginHorizontal: -SPACING.l },
  picker: { alignSelf: 'center', maxWidth: '100%' },
});
