import type { ReactElement } from 'react';

/** Shortcuts and the browser's alerts belong to the web build. A phone has push and haptics. */
export function DesktopExtras(): ReactElement | null {
  return null;
}

export function DesktopRows(): ReactElement | null {
  return null;
}
