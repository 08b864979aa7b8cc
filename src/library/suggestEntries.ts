import { nameOf, type Entry } from '../../domain/library';
import type { Message } from '../../domain/message';
import { piecesOf } from '../../domain/tokens';
import { isIndexed, termsOf, type EntryIndex, type Match } from './entryIndex';
import { withoutFillers } from './stopWords';

const MOST_SUGGESTIONS = 3;
const MOST_MESSAGES = 3;
const CHARACTERS_READ = 500;
const MOST_TERMS = 12;
const BEST_MATCHES = 20;

export type Said = Pick<Message, 'sender' | 'text'>;

/** The customer's last unbroken run of messages, newest first. */
export function latestQuestions(messages: readonly Said[]): string[] {
  const questions: string[] = [];
  for (let at = messages.length - 1; at >= 0 && questions.length < MOST_MESSAGES; at -= 1) {
    const { sender, text } = messages[at] ?? {};
    if (sender === 'customer' && text) questions.push(text.slice(0, CHARACTERS_READ));
    else if (sender === 'agent' && questions.length > 0) break;
  }
  return questions;
}

function topicTerms(text: string): string[] {
  const pieces = piecesOf(withoutFillers(text)).filter(({ kind }) => kind !== 'number');
  return [...new Set(pieces.filter(isIndexed).flatMap(termsOf))];
}

/** One shared word is chance, unless it is the whole question or much of the entry's name. */
function matchesWell({ entry, terms, nameTerms }: Match, questionTerms: number): boolean {
  if (terms === questionTerms || (terms >= 2 && terms * 2 >= questionTerms)) return true;
  return nameTerms > 0 && (terms >= 2 || topicTerms(nameOf(entry)).length <= 3);
}

function matchesFor(index: EntryIndex, question: string): Entry[] {
  const terms = topicTerms(question);
  const rarest = terms
    .filter((term) => index.frequency(term) > 0)
    .sort((a, b) => index.frequency(a) - index.frequency(b))
    .slice(0, MOST_TERMS);
  // A term that a large part of the library uses says something only in a name.
  const isCommon = (term: string): boolean => index.frequency(term) > Math.max(5, index.size / 20);
  const telling = rarest.filter((term) => !isCommon(term));

  return [index.find(telling), index.find(rarest.filter(isCommon), { fields: ['name'] })]
    .flatMap((matches) => matches.slice(0, BEST_MATCHES))
    .filter((match) => matchesWell(match, terms.length))
    .map(({ entry }) => entry);
}

export function suggestEntries(index: EntryIndex, questions: string[]): Entry[] {
  const suggested = new Set<Entry>();
  for (const question of questions) {
    if (suggested.size >= MOST_SUGGESTIONS) break;
    for (const entry of matchesFor(index, question)) suggested.add(entry);
  }
  return [...suggested].slice(0, MOST_SUGGESTIONS);
}
