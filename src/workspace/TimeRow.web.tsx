import type { ReactElement } from 'react';
import { MINUTE_MS } from '../../domain/limits';
import { DateTimeInput } from '../ui/DateTimeInput.web';
import { clockOf, type TimeRowProps } from './hours';

export function TimeRow({ label, minuteOfDay, onChange }: TimeRowProps): ReactElement {
  return (
    <DateTimeInput
      type="time"
      required
      label={label}
      defaultValue={clockOf(minuteOfDay)}
      onChange={({ target }) => target.value && onChange(target.valueAsNumber / MINUTE_MS)}
      onBlur={({ target }) => (target.value = clockOf(minuteOfDay))}
    />
  );
}
