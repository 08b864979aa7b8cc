import MiniSearch, { type SearchOptions } from 'minisearch';
import { categoryOf, contentOf, nameOf, type Entry } from '../../domain/library';
import { piecesOf, tokensOf, type Piece } from '../../domain/tokens';
import { isStopWord } from './stopWords';

const SLICE_MS = 4;

interface Document {
  id: string;
  name: string[];
  content: string[];
}

export interface Match {
  entry: Entry;
  /** How many of the terms it holds anywhere, and how many in its name. */
  terms: number;
  nameTerms: number;
}

/** The other pieces are in nearly every entry, and are quicker to look for in the text. */
export function isIndexed(piece: Piece): boolean {
  return Array.from(piece.text).length >= (piece.kind === 'unspaced' ? 2 : 3) && !isStopWord(piece);
}

// MiniSearch walks a node's branches one by one. Spelled in hex, thousands of them become 16.
const spell = (character: string): string => character.charCodeAt(0).toString(16);

export function termsOf(piece: Piece): string[] {
  const tokens = tokensOf(piece);
  return piece.kind === 'unspaced' ? tokens.map((pair) => `#${pair.replace(/./g, spell)}`) : tokens;
}

/** A word is also kept as written, so that it is found while it is half typed. */
function termsOfText(text: string): string[] {
  return piecesOf(text)
    .filter(isIndexed)
    .flatMap((piece) => {
      const terms = termsOf(piece);
      return piece.kind === 'word' && terms[0] !== piece.text ? [...terms, piece.text] : terms;
    });
}

/** The library's full-text index. It takes changes in short slices, so typing never waits. */
export class EntryIndex {
  private readonly engine = new MiniSearch<Document>({
    fields: ['name', 'content'],
    stringifyField: (terms: string[]) => terms.join(' '),
    tokenize: (terms) => terms.split(' '),
    processTerm: (term) => term,
    searchOptions: { boost: { name: 3 } },
  });
  private readonly entries = new Map<string, Entry>();
  private readonly frequencies = new Map<string, number>();
  /** What each id should become; null to remove it. */
  private readonly waiting = new Map<string, Entry | null>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onCaughtUp: () => void) {}

  get size(): number {
    return this.entries.size;
  }

  replace(before: Entry[], after: Entry[]): void {
    for (const { id } of before) this.waiting.set(id, null);
    for (const entry of after) {
      if (this.holds(entry)) this.waiting.delete(entry.id);
      else this.waiting.set(entry.id, entry);
    }
    if (this.waiting.size > 0) this.workSoon();
  }

  stop(): void {
    clearTimeout(this.timer);
  }

  holds(entry: Entry): boolean {
    return this.entries.get(entry.id) === entry;
  }

  /** How many entries hold the term. */
  frequency(term: string): number {
    return this.frequencies.get(term) ?? 0;
  }

  /** The best match comes first. */
  find(terms: string[], options: SearchOptions = {}): Match[] {
    return this.engine.search(terms.join(' '), options).flatMap(({ id, match }) => {
      const entry = this.entries.get(id);
      if (!entry || this.waiting.has(id)) return [];
      const found = Object.values(match);
      const nameTerms = found.filter((fields) => fields.includes('name')).length;
      return { entry, terms: found.length, nameTerms };
    });
  }

  private workSoon(): void {
    this.stop();
    this.timer = setTimeout(() => this.work(), 0);
  }

  private work(): void {
    const deadline = performance.now() + SLICE_MS;
    for (const [id, entry] of this.waiting) {
      if (performance.now() > deadline) return this.workSoon();
      this.waiting.delete(id);
      const outdated = this.entries.get(id);
      if (outdated) this.engine.remove(this.counted(outdated, -1));
      if (entry) this.engine.add(this.counted(entry, 1));
      if (entry) this.entries.set(id, entry);
      else this.entries.delete(id);
    }
    this.onCaughtUp();
  }

  private counted(entry: Entry, change: 1 | -1): Document {
    const name = termsOfText(nameOf(entry));
    const content = termsOfText(`${categoryOf(entry)} ${contentOf(entry)}`);
    for (const term of new Set([...name, ...content])) {
      this.frequencies.set(term, this.frequency(term) + change);
    }
    return { id: entry.id, name, content };
  }
}
