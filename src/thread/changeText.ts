import type { Message } from '../../domain/message';
import type { text } from './i18n';

/** Words a system note in the reader's language. */
export function changeText(note: NonNullable<Message['systemNote']>, t: typeof text): string {
  const named = (name: string | null): string => name ?? t('someone');
  return t(`change.${note.type}`, {
    by: named(note.by),
    from: named(note.from),
    to: named(note.to),
  });
}
