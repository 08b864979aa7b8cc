import type { Icon } from 'phosphor-react-native';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import type { Draft, EntryKind } from '../../domain/library';

export const KIND_ICONS: Record<EntryKind, Icon> = {
  phrases: LightningIcon,
  knowledge: BookOpenIcon,
};

/** A shortcut is shown as it is typed. */
export function labelOf(draft: Draft): string {
  return 'shortcut' in draft ? draft.shortcut.replace(/^\/?/, '/') : draft.title;
}

/** Enough for a row, which must not lay out a whole article to show two lines. */
export function openingOf(text: string): string {
  return text.slice(0, 300).replace(/\s+/g, ' ');
}
