/**
 * Each shortcut is Alt with a key's place on the keyboard, so it works while the agent types and
 * under any input method. The letters avoid those that browsers keep for their own menus.
 */
export const SHORTCUTS = {
  next: 'KeyJ',
  previous: 'KeyK',
  nextUnread: 'KeyL',
  acceptOldest: 'KeyA',
  transfer: 'KeyR',
  closeAndNext: 'KeyC',
  phrases: 'KeyP',
  knowledge: 'KeyO',
  search: 'Slash',
} as const;

export type ShortcutName = keyof typeof SHORTCUTS;

export const SHORTCUT_NAMES = Object.keys(SHORTCUTS) as ShortcutName[];

interface KeyPress {
  key: string;
  code: string;
  altKey?: boolean;
  ctrlKey?: boolean;
  metaKey?: boolean;
  shiftKey?: boolean;
  repeat?: boolean;
  isComposing?: boolean;
}

/** What a key press asks for. `typing` says that the focus is in a text field. */
export function shortcutFor(press: KeyPress, typing: boolean): ShortcutName | 'help' | undefined {
  // Windows reports AltGr, which types characters, as Ctrl with Alt.
  if (press.isComposing || press.ctrlKey || press.metaKey) return undefined;
  if (!press.altKey) return press.key === '?' && !typing ? 'help' : undefined;
  if (press.shiftKey) return press.code === 'Slash' ? 'help' : undefined;

  const name = SHORTCUT_NAMES.find((candidate) => SHORTCUTS[candidate] === press.code);
  // A held key may walk the list, but must not accept or close a whole queue.
  return press.repeat && name !== 'next' && name !== 'previous' ? undefined : name;
}

export function keyLabel(name: ShortcutName): string {
  return SHORTCUTS[name].replace('Key', '').replace('Slash', '/');
}
