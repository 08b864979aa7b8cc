import { currentSession } from './session';
import type { Stop } from './signal';
import { keyOf } from './storage';

/** Reports each item of the named unsent work that another browser tab saves or removes. */
export function onUnsentChangedElsewhere(name: string, handler: (id: string) => void): Stop {
  const prefix = keyOf('unsent', currentSession().agentId, name);

  function onStorage({ key }: StorageEvent): void {
    const id = key?.startsWith(prefix) && key.split('/').at(-2);
    if (id) handler(id);
  }

  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
