import type { InputHTMLAttributes, ReactElement } from 'react';
import { Row } from './Row';
import { FONT_FAMILY } from './Text';
import { useTheme } from './theme';
import { radius, space, TOUCH_TARGET, typography } from './tokens';

interface Props extends InputHTMLAttributes<HTMLInputElement> {
  type: 'date' | 'time';
  label: string;
}

/** A row with the browser's own date or time picker. */
export function DateTimeInput({ label, ...inputProps }: Props): ReactElement {
  const { colors, scheme } = useTheme();
  const style = {
    minHeight: TOUCH_TARGET,
    marginBlock: -space.xs,
    paddingInline: space.md,
    border: 'none',
    borderRadius: radius.md,
    background: colors.raised,
    color: colors.ink,
    colorScheme: scheme,
    font: `${typography.body.fontSize}px ${FONT_FAMILY}`,
  };

  return (
    <Row title={label} trailing={<input aria-label={label} style={style} {...inputProps} />} />
  );
}
