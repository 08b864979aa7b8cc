import { find } from 'linkifyjs';

interface TextPart {
  text: string;
  isLink: boolean;
}

// Chinese puts no space around an address, so one ends at the first character outside ASCII.
const CANDIDATE = /https?:\/\/[!-~]+/gi;

/** Splits a text around its http and https addresses. The parts join to the same text. */
export function splitLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let done = 0;
  for (const { 0: candidate, index } of text.matchAll(CANDIDATE)) {
    for (const { start, end, value } of find(candidate, 'url')) {
      if (!/^https?:\/\//i.test(value)) continue;
      parts.push({ text: text.slice(done, index + start), isLink: false });
      parts.push({ text: value, isLink: true });
      done = index + end;
    }
  }
  return [...parts, { text: text.slice(done), isLink: false }].filter((part) => part.text !== '');
}
