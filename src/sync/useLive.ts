import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { reconnect, useConnection } from './connection';
import { listenToQuery, listenToRecord } from './listen';
import type { QuerySpec } from './query';
import type { Schema } from './schema';
import type { Stop } from './signal';
import { Unreachable } from './unreachable';

type Outcome<Data> =
  | { status: 'loading'; data?: undefined; error?: undefined }
  | { status: 'ready'; data: Data; error?: undefined }
  | { status: 'denied' | 'failed'; data?: undefined; error: Error };

export type Live<Data> = Outcome<Data> & { retry: () => void };

type Listen<Data> = (observer: {
  onData: (data: Data) => void;
  onError: (error: Error, denied: boolean) => void;
}) => Stop | undefined;

const LOADING = { status: 'loading' } as const;
const OFFLINE = { status: 'failed', error: new Unreachable() } as const;

/** Listens while mounted, and starts afresh whenever `key` changes. */
export function useLive<Data>(key: string | null, listen: Listen<Data>): Live<Data> {
  const [latest, setLatest] = useState<{ key: string; outcome: Outcome<Data> }>();
  const outcome = latest?.key === key ? latest.outcome : undefined;
  const stranded = useConnection(({ online }) => !online && !outcome && key !== null);
  const attach = useEffectEvent(listen);

  useEffect(() => {
    if (key === null) return;
    const stop = attach({
      onData: (data) => setLatest({ key, outcome: { status: 'ready', data } }),
      onError: (error, denied) =>
        setLatest({ key, outcome: { status: denied ? 'denied' : 'failed', error } }),
    });
    return () => {
      stop?.();
      setLatest(undefined);
    };
  }, [key]);

  const retry = useCallback(() => {
    setLatest((current) => (current?.outcome.status === 'ready' ? current : undefined));
    reconnect();
  }, []);

  return useMemo(
    () => ({ ...(outcome ?? (stranded ? OFFLINE : LOADING)), retry }),
    [outcome, stranded, retry],
  );
}

export function useLiveQuery<Record>(
  schema: Schema<Record>,
  spec: QuerySpec | null,
): Live<Record[]> {
  return useLive<Record[]>(spec && JSON.stringify(spec), (observer) =>
    spec ? listenToQuery(schema, spec, observer) : undefined,
  );
}

export function useLiveRecord<Record>(
  schema: Schema<Record>,
  path: string | null,
): Live<Record | null> {
  return useLive<Record | null>(path, (observer) =>
    path ? listenToRecord(schema, path, observer) : undefined,
  );
}
