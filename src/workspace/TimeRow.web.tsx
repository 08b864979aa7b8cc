import type { ReactElement } from 'react';
import { MINUTE_MS } from '../../domain/limits';
import { radius, Row, space, TOUCH_TARGET, typography, useTheme } from '../ui';
import { clockOf, type TimeRowProps } from './hours';

export function TimeRow({ label, minuteOfDay, onChange }: TimeRowProps): ReactElement {
  const { colors, scheme } = useTheme();

  return (
    <Row
      title={label}
      trailing={
        <input
          type="time"
          required
          aria-label={label}
          defaultValue={clockOf(minuteOfDay)}
          onChange={({ target }) => target.value && onChange(target.valueAsNumber / MINUTE_MS)}
          onBlur={({ target }) => (target.value = clockOf(minuteOfDay))}
          style={{
            minHeight: TOUCH_TARGET,
            marginBlock: -space.xs,
            paddingInline: space.md,
            border: 'none',
            borderRadius: radius.md,
            background: colors.raised,
            color: colors.ink,
            colorScheme: scheme,
            font: `${typography.body.fontSize}px system-ui`,
          }}
        />
      }
    />
  );
}
