import { Erasure } from '../../domain/erasure';
import { Instant } from '../../domain/fields';
import { paths } from '../../domain/paths';
import { listenToQuery } from './listen';
import type { QuerySpec } from './query';
import { applyErasure, defineCopy } from './savedCopy';
import type { Session } from './session';
import { createSignal, type Stop } from './signal';

const appliedUpTo = defineCopy('erasures', 1, Instant);
const erased = createSignal<Erasure>();

export const onCustomerErased = erased.on;

/** Clears each erased customer from the saved copy, also those erased while the app was away. */
export function followErasures({ workspaceId }: Session): Stop {
  let stopped = false;
  let stopListening: Stop | undefined;
  let upTo = new Date(0);

  async function apply(erasures: Erasure[]): Promise<void> {
    const fresh = erasures.filter(({ at }) => at > upTo);
    const newest = fresh[0]?.at ?? upTo;
    upTo = newest;
    for (const erasure of fresh) {
      erased.emit(erasure);
      await applyErasure(erasure);
    }
    appliedUpTo.save(newest, { keep: true });
  }

  void appliedUpTo.read().then((saved) => {
    if (stopped) return;
    upTo = saved ?? upTo;
    const all: QuerySpec = { path: paths.erasures(workspaceId), orderBy: [['at', 'desc']] };
    // A device with no copy has nothing old to clear, and only needs a place to go on from.
    const spec: QuerySpec = saved ? { ...all, where: [['at', '>', saved]] } : { ...all, limit: 20 };
    stopListening = listenToQuery(Erasure, spec, { onData: apply });
  });

  return () => {
    stopped = true;
    stopListening?.();
  };
}
