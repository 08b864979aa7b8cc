import type { ReactElement } from 'react';
import { radius, Row, space, TOUCH_TARGET, typography, useTheme } from '../ui';
import type { DayFieldProps } from './DayField';
import { dayOf } from './filters';

export function DayField({ label, day, onChange }: DayFieldProps): ReactElement {
  const { colors, scheme } = useTheme();

  return (
    <Row
      title={label}
      trailing={
        <input
          type="date"
          aria-label={label}
          value={day}
          max={dayOf(new Date())}
          onChange={({ target }) => onChange(target.value)}
          style={{
            minHeight: TOUCH_TARGET,
            padding: `0 ${space.md}px`,
            border: 0,
            borderRadius: radius.sm,
            font: `${typography.body.fontSize}px system-ui, sans-serif`,
            color: colors.ink,
            backgroundColor: colors.raised,
            colorScheme: scheme,
          }}
        />
      }
    />
  );
}
