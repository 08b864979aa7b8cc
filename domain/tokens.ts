/** A word, a number, or a run of characters from a script that has no spaces. */
export interface Piece {
  kind: 'word' | 'number' | 'unspaced';
  /** Folded, and without accents. */
  text: string;
  /** Where it stands in the original text. */
  start: number;
  end: number;
}

// Kana, Han and Hangul. Hermes has no Intl.Segmenter, so these are cut into overlapping pairs.
const UNSPACED =
  '\\u3041-\\u3096\\u30a1-\\u30fa\\u30fc\\u3400-\\u9fff\\uac00-\\ud7a3\\u{20000}-\\u{323af}';
const PIECE = new RegExp(`([${UNSPACED}]+)|(\\p{Nd}+)|(?:(?![${UNSPACED}])\\p{L}\\p{M}*)+`, 'gu');

const LONGEST_TOKEN = 40;

/** The form in which texts are equal whatever their letter case, width or spacing. */
export function fold(text: string): string {
  return text.normalize('NFKC').toUpperCase().toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Letters and digits part ways, so TH20418, TH-20418 and #20418 all hold the number 20418. */
export function piecesOf(text: string): Piece[] {
  return Array.from(text.matchAll(PIECE), ({ 0: found, 1: unspaced, 2: digits, index }) => ({
    kind: unspaced ? 'unspaced' : digits ? 'number' : 'word',
    text: unspaced ?? plain(found),
    start: index,
    end: index + found.length,
  }));
}

function plain(word: string): string {
  if (/^\w+$/.test(word)) return word.slice(0, LONGEST_TOKEN).toLowerCase();
  const unaccented = fold(word)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
  return Array.from(unaccented || word)
    .slice(0, LONGEST_TOKEN)
    .join('');
}

/** Brings the everyday forms of an English word together: ships, shipped and shipping. */
function stem(word: string): string {
  if (word.length < 4) return word;
  return word
    .replace(/(..)ie[sd]$/, '$1y')
    .replace(/([^sui])s$/, '$1')
    .replace(/^(.{3,})(?:ing|ed)$/, '$1')
    .replace(/^(.{2,})([bdglmnprt])\2$/, '$1$2')
    .replace(/^(.{3,})e$/, '$1');
}

/** What a piece is looked up by. A text that holds the piece holds all of these. */
export function tokensOf({ kind, text }: Piece): string[] {
  if (kind !== 'unspaced') return [kind === 'word' ? stem(text) : text];
  const characters = Array.from(text);
  if (characters.length === 1) return characters;
  return characters.slice(1).map((character, before) => characters[before] + character);
}

export function tokenize(text: string): string[] {
  return piecesOf(text).flatMap(tokensOf);
}
