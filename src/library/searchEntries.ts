import { categoryOf, contentOf, nameOf, type Entry } from '../../domain/library';
import { fold, piecesOf, type Piece } from '../../domain/tokens';
import { isIndexed, termsOf, type EntryIndex } from './entryIndex';

const foldedNames = new WeakMap<Entry, string>();

const foldName = (name: string): string => fold(name).replace(/^\//, '');

function foldedNameOf(entry: Entry): string {
  const name = foldedNames.get(entry) ?? foldName(nameOf(entry));
  foldedNames.set(entry, name);
  return name;
}

/** Entries whose shortcut or title is the text, then starts with it, then holds it. */
export function matchNames(entries: Entry[], text: string): Entry[] {
  const wanted = foldName(text);
  const rank = (entry: Entry): number => {
    const name = foldedNameOf(entry);
    return name === wanted ? 0 : name.startsWith(wanted) ? 1 : 2;
  };
  const holding = entries.filter((entry) => foldedNameOf(entry).includes(wanted));
  return [0, 1, 2].flatMap((place) => holding.filter((entry) => rank(entry) === place));
}

/** Reads the entry's text itself. A piece has only letters and digits, so it is safe as a pattern. */
function holdsAll(pieces: Piece[]): (entry: Entry) => boolean {
  const patterns = pieces.map(({ text }) => new RegExp(text.replace(/^\w/, '\\b$&'), 'i'));
  return (entry) =>
    patterns.every(
      (pattern) =>
        pattern.test(nameOf(entry)) ||
        pattern.test(contentOf(entry)) ||
        pattern.test(categoryOf(entry)),
    );
}

function lookUp(index: EntryIndex, terms: string[]): Entry[] {
  const exact = index.find(terms, { combineWith: 'AND', prefix: true });
  const fuzzy = (term: string): number => (/^[a-z]{4,}$/.test(term) ? 1 : 0);
  const found = exact.length > 0 ? exact : index.find(terms, { combineWith: 'AND', fuzzy });
  return found.map(({ entry }) => entry);
}

/** The entries that match every piece of the query, best first, indexed yet or not. */
export function searchEntries(index: EntryIndex, entries: Entry[], query: string): Entry[] {
  const typed = query.trim();
  if (typed === '') return entries;

  const pieces = piecesOf(typed);
  const terms = pieces.filter(isIndexed).flatMap(termsOf);
  const asked = new Set(entries);
  const fromIndex = lookUp(index, terms)
    .filter((entry) => asked.has(entry))
    .filter(holdsAll(pieces.filter((piece) => !isIndexed(piece))));
  const fromText = entries
    .filter((entry) => terms.length === 0 || !index.holds(entry))
    .filter(pieces.length > 0 ? holdsAll(pieces) : (entry) => contentOf(entry).includes(typed));

  return [...new Set([...matchNames(entries, typed), ...fromIndex, ...fromText])];
}
