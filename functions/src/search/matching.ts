import type { SnippetPart } from '../../../domain/messageSearch';
import { piecesOf, tokensOf, type Piece } from '../../../domain/tokens';

type Span = Pick<Piece, 'start' | 'end'>;

// People quote the end of a long order or phone number.
const NUMBER_TAILS = [4, 6];

const CHARACTERS_BEFORE = 16;
const SNIPPET_CHARACTERS = 140;

function findableBy(piece: Piece): string[] {
  const tokens = tokensOf(piece);
  if (piece.kind === 'unspaced') return [...tokens, ...piece.text];
  if (piece.kind === 'word') return tokens;
  return [...tokens, ...NUMBER_TAILS.map((length) => piece.text.slice(-length))];
}

export function messageTokens(text: string): string[] {
  return [...new Set(piecesOf(text).flatMap(findableBy))];
}

function spansIn(piece: Piece, wanted: Piece): Span[] {
  if (piece.kind !== wanted.kind) return [];
  if (wanted.kind !== 'unspaced') {
    return tokensOf(wanted).every((token) => findableBy(piece).includes(token)) ? [piece] : [];
  }
  const spans: Span[] = [];
  const { length } = wanted.text;
  let at = piece.text.indexOf(wanted.text);
  for (; at >= 0; at = piece.text.indexOf(wanted.text, at + length)) {
    spans.push({ start: piece.start + at, end: piece.start + at + length });
  }
  return spans;
}

/** From a little before the first match, so that it shows on a row's first line. */
function windowAround(text: string, first: number): Span {
  const before = Array.from(text.slice(0, first));
  const lead =
    before.length > 2 * CHARACTERS_BEFORE
      ? before
          .slice(-CHARACTERS_BEFORE)
          .join('')
          .replace(/^\w*\s+/, '')
      : before.join('');
  const shown = Array.from(text.slice(first)).slice(0, SNIPPET_CHARACTERS).join('');
  return { start: first - lead.length, end: first + shown.length };
}

function markSpans(text: string, spans: Span[]): SnippetPart[] {
  const { start, end } = windowAround(text, spans[0]?.start ?? 0);
  const parts: SnippetPart[] = start > 0 ? [{ text: '…', marked: false }] : [];
  let reached = start;
  const takeUpTo = (position: number, marked: boolean): void => {
    const next = Math.min(position, end);
    if (next <= reached) return;
    parts.push({ text: text.slice(reached, next).replace(/\s+/g, ' '), marked });
    reached = next;
  };
  for (const span of spans) {
    takeUpTo(span.start, false);
    takeUpTo(span.end, true);
  }
  takeUpTo(end, false);
  return end < text.length ? [...parts, { text: '…', marked: false }] : parts;
}

/** Null unless the text holds every piece of the query. Tokens alone only make that likely. */
export function snippetOf(text: string, query: string): SnippetPart[] | null {
  const pieces = piecesOf(text);
  const found = piecesOf(query).map((wanted) => pieces.flatMap((piece) => spansIn(piece, wanted)));
  if (found.some((spans) => spans.length === 0)) return null;
  const inOrder = found.flat().sort((a, b) => a.start - b.start);
  return markSpans(text, inOrder);
}
