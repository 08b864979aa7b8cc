import type { ReactElement } from 'react';
import { RowContent, type RowContentProps } from './RowContent';
import { SwitchFace } from './SwitchFace';
import { Touchable } from './Touchable';

interface Props extends Omit<RowContentProps, 'value' | 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes it an easy target. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={row.disabled}
      onPress={() => onChange(!value)}
    >
      <RowContent {...row} trailing={<SwitchFace on={value} />} />
    </Touchable>
  );
}
