import { create } from 'zustand';
import { createSignal } from './signal';

interface Facts {
  hasNetwork: boolean;
  foreground: boolean;
  /** The service has stopped answering. */
  silent: boolean;
  /** The service has answered at least once since the app started. */
  answered: boolean;
}

interface Connection extends Facts {
  online: boolean;
  /** The saved session has not been confirmed by the server, so nothing may be queued on it. */
  readOnly: boolean;
}

function connectionOf(facts: Facts): Connection {
  const online = facts.hasNetwork && !facts.silent;
  return { ...facts, online, readOnly: !online && !facts.answered };
}

/** The one place that joins the network's state, the service's and the app's. */
export const useConnection = create<Connection>(() =>
  connectionOf({ hasNetwork: true, foreground: true, silent: false, answered: false }),
);

export function noteConnection(changes: Partial<Facts>): void {
  const current = useConnection.getState();
  const isNews = Object.entries(changes).some(([fact, is]) => current[fact as keyof Facts] !== is);
  if (isNews) useConnection.setState(connectionOf({ ...current, ...changes }));
}

const reconnects = createSignal();

/** Opens a fresh connection now, without waiting for the SDK's backoff. */
export const reconnect = reconnects.emit;
export const onReconnect = reconnects.on;
