import type { Stop } from './signal';

/** A phone runs one copy of the app, so nothing else changes its storage. */
export function onUnsentChangedElsewhere(_name: string, _handler: (id: string) => void): Stop {
  return () => undefined;
}
