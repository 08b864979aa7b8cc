import type { VNode } from 'preact';

export const ICONS = {
  minimize: 'm6 9 6 6 6-6',
  send: 'M12 19V5m-6 6 6-6 6 6',
  discard: 'm7 7 10 10M17 7 7 17',
  attach: 'M6 4h12q3 0 3 3v10q0 3-3 3H6q-3 0-3-3V7q0-3 3-3M3 16l5-5 9 9m-3-3 3-3 4 3M16 9h.01',
};

interface Props {
  icon: string;
  label: string;
  filled?: boolean;
  disabled?: boolean;
  onClick: () => void;
}

export function IconButton({ icon, label, filled, ...button }: Props): VNode {
  return (
    <button class={filled ? 'icon filled' : 'icon'} aria-label={label} {...button}>
      <svg viewBox="0 0 24 24">
        <path d={icon} />
      </svg>
    </button>
  );
}
