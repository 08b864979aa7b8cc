import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { fullDate, useLanguage } from '../i18n';
import { Row, useTheme } from '../ui';
import { dayOf, startOfDay } from './filters';

export interface DayFieldProps {
  label: string;
  day: string;
  onChange: (day: string) => void;
}

export function DayField({ label, day, onChange }: DayFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const language = useLanguage();
  const picker = {
    value: startOfDay(day),
    maximumDate: new Date(),
    onValueChange: (_event: unknown, picked: Date): void => onChange(dayOf(picked)),
  };

  if (Platform.OS === 'android') {
    const open = (): void => DateTimePickerAndroid.open({ ...picker, mode: 'date' });
    return <Row title={label} value={fullDate(picker.value)} onPress={open} />;
  }
  return (
    <Row
      title={label}
      trailing={
        <DateTimePicker
          {...picker}
          mode="date"
          display="compact"
          accessibilityLabel={label}
          locale={language}
          themeVariant={scheme}
          accentColor={colors.accent}
        />
      }
    />
  );
}
