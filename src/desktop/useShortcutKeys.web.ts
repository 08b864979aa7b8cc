import { useEffect } from 'react';
import { shortcutFor } from '../navigation/shortcuts';
import { runShortcut } from '../navigation/useShortcut';
import { useOverlayOpen } from '../ui/overlays';

/** Turns key presses into shortcuts, except while a dialog has the keyboard. */
export function useShortcutKeys(onHelp: () => void): void {
  const paused = useOverlayOpen();

  useEffect(() => {
    if (paused) return;

    function onKeyDown(event: KeyboardEvent): void {
      const typing = event.target instanceof Element && event.target.matches('input, textarea');
      const name = shortcutFor(event, typing);
      if (!name) return;

      event.preventDefault();
      if (name === 'help') onHelp();
      else runShortcut(name);
    }

    // Captured, because text fields keep their key presses from bubbling.
    window.addEventListener('keydown', onKeyDown, true);
    return () => window.removeEventListener('keydown', onKeyDown, true);
  }, [paused, onHelp]);
}
