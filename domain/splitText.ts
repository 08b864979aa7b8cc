import { countCharacters } from './text';

/** The size of a text in a limit's own unit. It must add up over characters. */
type Measure = (text: string) => number;

/** Places where a part may end, the most natural first. */
const BREAKS = [/\n\s*\n/g, /\n/g, /[。！？；…]+[”’」』）]*|[.!?]+["')]*\s/g, /[，、：]|\s/g];

// A break earlier than this would waste a part, and platforms count parts.
const LEAST_FILL = 0.7;

const JOINER = '\u200d';
const CONTINUES_GLYPH = /^(?:\p{M}|\u200d|[\u{1f3fb}-\u{1f3ff}])/u;

/** How much of the text fits, ending between glyphs unless one glyph is over the limit. */
function fittingLength(text: string, most: number, measure: Measure): number {
  let size = 0;
  let length = 0;
  let glyphStart = 0;
  for (const character of text) {
    if (!CONTINUES_GLYPH.test(character) && text[length - 1] !== JOINER) glyphStart = length;
    size += measure(character);
    if (size > most) return glyphStart || length || character.length;
    length += character.length;
  }
  return length;
}

function naturalEnd(fitting: string): number {
  for (const pattern of BREAKS) {
    const last = Array.from(fitting.matchAll(pattern)).pop();
    const end = last ? last.index + last[0].length : 0;
    if (end >= fitting.length * LEAST_FILL) return end;
  }
  return fitting.length;
}

/** Cuts a text into trimmed parts within a limit. Only white space at the cuts is dropped. */
export function splitText(
  text: string,
  most: number,
  measure: Measure = countCharacters,
): string[] {
  const parts: string[] = [];
  let rest = text.trim();
  while (rest) {
    const fits = fittingLength(rest, most, measure);
    const end = fits === rest.length ? fits : naturalEnd(rest.slice(0, fits));
    parts.push(rest.slice(0, end).trimEnd());
    rest = rest.slice(end).trimStart();
  }
  return parts;
}
