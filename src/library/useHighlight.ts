import { useState } from 'react';

const STEPS = new Map([
  ['ArrowDown', 1],
  ['ArrowUp', -1],
]);

interface Highlight {
  highlighted: number;
  /** Follows an arrow key, and gives the new place. Any other key gives null. */
  moveBy: (key: string) => number | null;
}

/** The row that Enter would pick. It goes back to the first whenever the typed text changes. */
export function useHighlight(count: number, typed: string | undefined): Highlight {
  const [moved, setMoved] = useState({ typed, to: 0 });
  if (moved.typed !== typed) setMoved({ typed, to: 0 });
  const highlighted = moved.to < count ? moved.to : 0;

  function moveBy(key: string): number | null {
    const step = STEPS.get(key);
    if (!step || count === 0) return null;
    const to = (highlighted + step + count) % count;
    setMoved({ typed, to });
    return to;
  }
  return { highlighted, moveBy };
}
