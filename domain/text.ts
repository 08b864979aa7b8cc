import * as v from 'valibot';

/** Counts code points, as the security rules do, so an emoji such as 😀 is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** The start of a text on one line, never ending in half an emoji. */
export function excerpt(text: string, most: number): string {
  const characters = Array.from(text.replace(/\s+/g, ' ').trim());
  return characters.length > most
    ? `${characters.slice(0, most - 1).join('')}…`
    : characters.join('');
}

/** Trimmed text within a limit. The issue messages are codes that a form translates. */
export function boundedText(most: number, least = 1): v.GenericSchema<string, string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.minLength(least, 'required'),
    v.check((text) => countCharacters(text) <= most, 'tooLong'),
  );
}
