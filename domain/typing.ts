/** Each side has a document of this id under `typing`, which holds `{at}` and never the text. */
export type TypingSide = 'agent' | 'customer';

/** The least time between two signals from someone who keeps typing. */
export const TYPING_SIGNAL_MS = 4000;

/** How long one signal shows: a little over the gap, so steady typing does not flicker. */
export const TYPING_SHOWN_MS = 6000;

/** Gives a function to call on every keystroke, which signals at most once in each gap. */
export function typingSignaller(signal: () => void): () => void {
  let signalledAt = -Infinity;
  return () => {
    if (Math.abs(Date.now() - signalledAt) < TYPING_SIGNAL_MS) return;
    signalledAt = Date.now();
    signal();
  };
}

/** How much longer a signal shows. The message that was being typed ends it. */
export function typingLeftMs(signalledAt: Date | null, wroteAt: Date | null, now: Date): number {
  if (!signalledAt || (wroteAt && wroteAt >= signalledAt)) return 0;
  const ageMs = Math.max(0, now.getTime() - signalledAt.getTime());
  return Math.max(0, TYPING_SHOWN_MS - ageMs);
}
