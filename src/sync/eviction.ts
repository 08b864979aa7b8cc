export const COPY_BYTES = 3 * 1024 * 1024;
/** Android can't read back a row much over 2 MB. */
export const ENTRY_BYTES = COPY_BYTES / 2;

export interface Entry {
  key: string;
  bytes: number;
  savedAt: number;
  /** Evicted only once nothing else is left. */
  keep: boolean;
}

/** The keys to drop so that the rest fit: the oldest first, and kept entries last. */
export function keysToEvict(entries: Entry[], budgetBytes: number): string[] {
  let excess = entries.reduce((sum, { bytes }) => sum + bytes, 0) - budgetBytes;
  const evicted: string[] = [];
  const inOrder = [...entries].sort((a, b) => +a.keep - +b.keep || a.savedAt - b.savedAt);
  for (const { key, bytes } of inOrder) {
    if (excess <= 0) break;
    evicted.push(key);
    excess -= bytes;
  }
  return evicted;
}
