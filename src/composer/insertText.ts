export interface Selection {
  start: number;
  end: number;
}

// Chinese runs on without spaces; words in spaced scripts would otherwise be glued together.
const ENDS_WORD = /[a-z0-9\u00c0-\u052f.,!?:;)]$/i;
const STARTS_WORD = /^[a-z0-9\u00c0-\u052f]/i;

function gap(left: string, right: string): string {
  return ENDS_WORD.test(left.slice(-1)) && STARTS_WORD.test(right) ? ' ' : '';
}

/** Puts `addition` in place of the selection, and the cursor just after it. */
export function insertText(
  text: string,
  { start, end }: Selection,
  addition: string,
): { text: string; cursor: number } {
  const before = text.slice(0, Math.min(start, end));
  const after = text.slice(Math.max(start, end));
  const upToCursor = before + gap(before, addition) + addition;
  return { text: upToCursor + gap(addition, after) + after, cursor: upToCursor.length };
}
