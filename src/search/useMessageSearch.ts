import { useEffect, useState } from 'react';
import { searchMessages, type SearchPage } from '../../domain/messageSearch';
import { call, onCustomerErased, useConnection } from '../sync';

interface State extends SearchPage {
  status: 'searching' | 'ready' | 'failed';
  error?: unknown;
}

export interface MessageSearch extends State {
  /** Asks for the next page, or again for the one that failed. */
  searchOn: () => void;
}

/** The pages of one query. A search that is made offline starts when the network returns. */
export function useMessageSearch(query: string): MessageSearch {
  const [state, setState] = useState<State>({ status: 'searching', hits: [], next: null });
  const online = useConnection((connection) => connection.online);
  const { status, next: after } = state;

  useEffect(() => {
    if (status !== 'searching' || !online) return;
    let wanted = true;
    call(searchMessages, { query, after }).then(
      ({ hits, next }) =>
        wanted && setState((now) => ({ status: 'ready', hits: [...now.hits, ...hits], next })),
      (error: unknown) => wanted && setState((now) => ({ ...now, status: 'failed', error })),
    );
    return () => void (wanted = false);
  }, [query, after, status, online]);

  useEffect(
    () =>
      onCustomerErased(({ customerId }) =>
        setState((now) => ({
          ...now,
          hits: now.hits.filter((hit) => hit.customerId !== customerId),
        })),
      ),
    [],
  );

  return { ...state, searchOn: () => setState((now) => ({ ...now, status: 'searching' })) };
}
