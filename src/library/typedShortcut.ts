import { FIELD_LIMITS } from '../../domain/library';

export interface TypedShortcut {
  /** From the slash to the cursor. */
  start: number;
  end: number;
  typed: string;
}

// Not the slash of an address, a date or "and/or". A pinyin keyboard's slash key gives 、.
const SHORTCUT = /(?:(?:^|[^\w:/.])[/／]|(?:^|\n)、)([^\s/／、]*)$/;

/** The shortcut that is being typed just before the cursor, if one is. */
export function typedShortcut(text: string, cursor: number): TypedShortcut | null {
  const typed = SHORTCUT.exec(text.slice(0, cursor))?.[1];
  if (typed === undefined || typed.length > 2 * FIELD_LIMITS.shortcut) return null;
  return { start: cursor - typed.length - 1, end: cursor, typed };
}
