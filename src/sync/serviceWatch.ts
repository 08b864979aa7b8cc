const QUIET_MS = 15_000;
const PATIENCE_MS = 10_000;
const MOST_PATIENCE_MS = 40_000;
const RETRY_MS = 3000;

interface Link {
  /** Resolves when the service answers anything at all. */
  probe: () => Promise<unknown>;
  /** Drops the connection and opens another. */
  restart: () => Promise<void>;
  /** Whether a quiet connection is worth the read that a probe costs. */
  watched: () => boolean;
  report: (answering: boolean) => void;
}

interface ServiceWatch {
  heard: () => void;
  reconnect: () => void;
  stop: () => void;
}

/** The SDK is slow to notice a dead connection, so a quiet one is probed. */
export function watchService({ probe, restart, watched, report }: Link): ServiceWatch {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let patienceMs = PATIENCE_MS;
  let stopped = false;

  function next(step: () => void, delayMs: number): typeof timer {
    clearTimeout(timer);
    timer = setTimeout(step, delayMs);
    return timer;
  }

  function rest(): void {
    next(() => (watched() ? check(probe()) : rest()), QUIET_MS);
  }

  function heard(): void {
    if (stopped) return;
    patienceMs = PATIENCE_MS;
    rest();
    report(true);
  }

  function fail(): void {
    next(reconnect, RETRY_MS);
    report(false);
  }

  // Each restart also drops whatever was downloading, so a slow link is given longer each time.
  function timeOut(): void {
    patienceMs = Math.min(patienceMs * 2, MOST_PATIENCE_MS);
    fail();
  }

  function check(answer: Promise<unknown>): void {
    const deadline = next(timeOut, patienceMs);
    answer.then(heard, () => timer === deadline && fail());
  }

  function reconnect(): void {
    check(restart().then(probe));
  }

  function stop(): void {
    stopped = true;
    clearTimeout(timer);
    timer = undefined;
  }

  check(probe());
  return { heard, reconnect, stop };
}
