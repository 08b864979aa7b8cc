import type { VNode } from 'preact';

export const ICONS = {
  headset: 'M4 12a8 8 0 0 1 16 0v6q0 3-3 3h-4M4 12h3v5H4zM20 12h-3v5h3',
  minimize: 'm6 9 6 6 6-6',
  send: 'M12 19V5m-6 6 6-6 6 6',
  discard: 'm7 7 10 10M17 7 7 17',
  star: 'm12 2 3 6.5 7 1-5 5 1 7-6-3.5-6 3.5 1-7-5-5 7-1z',
  attach: 'M6 4h12q3 0 3 3v10q0 3-3 3H6q-3 0-3-3V7q0-3 3-3M3 16l5-5 9 9m-3-3 3-3 4 3M16 9h.01',
};

export function Icon({ path }: { path: string }): VNode {
  return (
    <svg viewBox="0 0 24 24" aria-hidden="true">
      <path d={path} />
    </svg>
  );
}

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
      <Icon path={icon} />
    </button>
  );
}
