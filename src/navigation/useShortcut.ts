import { useEffect, useEffectEvent } from 'react';
import { usePaneVisible } from './pane';
import type { ShortcutName } from './shortcuts';

interface Binding {
  name: ShortcutName;
  visible: boolean;
  run: () => void;
}

const bindings = new Set<Binding>();

/** Binds a keyboard shortcut for as long as the caller is mounted. */
export function useShortcut(name: ShortcutName, handler: () => void, enabled = true): void {
  const visible = usePaneVisible();
  const onShortcut = useEffectEvent(handler);

  useEffect(() => {
    if (!enabled) return;
    const binding = { name, visible, run: (): void => onShortcut() };
    bindings.add(binding);
    return () => void bindings.delete(binding);
  }, [name, enabled, visible]);
}

/** A screen on show comes first, but the inbox also answers from under a thread. */
export function runShortcut(name: ShortcutName): void {
  const bound = [...bindings].filter((binding) => binding.name === name);
  const binding = bound.findLast(({ visible }) => visible) ?? bound.at(-1);
  binding?.run();
}
