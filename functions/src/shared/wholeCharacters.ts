/**
 * A JSON reviver and replacer. A sender that cuts text to length can leave half an emoji, which
 * Firestore refuses to store; it becomes the replacement character.
 */
export function wholeCharacters(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.toWellFormed() : value;
}
