import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Row, useTheme } from '../ui';
import { clockOf, type TimeRowProps } from './hours';

export function TimeRow({ label, minuteOfDay, onChange }: TimeRowProps): ReactElement {
  const { scheme } = useTheme();
  const picker = {
    mode: 'time',
    // Any day on which the clocks did not change.
    value: new Date(2020, 0, 15, 0, minuteOfDay),
    onValueChange: (_event: unknown, time: Date) =>
      onChange(time.getHours() * 60 + time.getMinutes()),
  } as const;

  return Platform.OS === 'android' ? (
    <Row
      title={label}
      value={clockOf(minuteOfDay)}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
    />
  ) : (
    <Row
      title={label}
      trailing={
        <DateTimePicker
          {...picker}
          display="compact"
          themeVariant={scheme}
          accessibilityLabel={label}
        />
      }
    />
  );
}
