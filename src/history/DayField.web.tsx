import type { ReactElement } from 'react';
import { DateTimeInput } from '../ui/DateTimeInput.web';
import type { DayFieldProps } from './DayField';
import { dayOf } from './filters';

export function DayField({ label, day, onChange }: DayFieldProps): ReactElement {
  return (
    <DateTimeInput
      type="date"
      label={label}
      value={day}
      max={dayOf(new Date())}
      onChange={({ target }) => onChange(target.value)}
    />
  );
}
