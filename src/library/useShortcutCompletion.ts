import { useMemo, useState } from 'react';
import type { Entry } from '../../domain/library';
import { matchNames } from './searchEntries';
import { typedShortcut } from './typedShortcut';
import { useEntries } from './useEntries';
import { useFill, type Addressee } from './useFill';
import { useHighlight } from './useHighlight';

const MOST_COMPLETIONS = 4;

interface Options {
  conversation: Addressee;
  text: string;
  cursor: number;
  onReplace: (range: { start: number; end: number }, text: string) => void;
}

export interface Completion {
  matches: Entry[];
  highlighted: number;
  fill: (entry: Entry) => string;
  pick: (entry: Entry) => void;
  /** True if the list used the key, which the field must then ignore. */
  handleKey: (key: string) => boolean;
}

export function useShortcutCompletion(options: Options): Completion {
  const { conversation, text, cursor, onReplace } = options;
  const phrases = useEntries('phrases');
  const fill = useFill(conversation);
  const shortcut = typedShortcut(text, cursor);

  const [dismissed, setDismissed] = useState(false);
  if (dismissed && !shortcut) setDismissed(false);

  const typed = dismissed ? undefined : shortcut?.typed;
  const matches = useMemo(
    () => (typed === undefined ? [] : matchNames(phrases, typed).slice(0, MOST_COMPLETIONS)),
    [phrases, typed],
  );
  const { highlighted, moveBy } = useHighlight(matches.length, typed);

  function pick(entry: Entry): void {
    if (shortcut) onReplace({ start: shortcut.start, end: shortcut.end }, fill(entry));
  }

  function handleKey(key: string): boolean {
    const current = matches[highlighted];
    if (!current) return false;
    if (key === 'Enter' || key === 'Tab') pick(current);
    else if (key === 'Escape') setDismissed(true);
    else return moveBy(key) !== null;
    return true;
  }

  return { matches, highlighted, fill, pick, handleKey };
}
