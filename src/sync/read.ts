import pTimeout from 'p-timeout';
import { useConnection } from './connection';
import { listenToQuery, listenToRecord } from './listen';
import type { Cursor, QuerySpec } from './query';
import type { Schema } from './schema';
import type { Stop } from './signal';
import { Unreachable } from './unreachable';

const READ_TIMEOUT_MS = 30_000;

export interface Page<Record> {
  records: Record[];
  /** Null on the last page. */
  next: Cursor | null;
}

/** A listener outlives a reconnect, which would make the SDK's own one-shot read fail. */
async function firstAnswer<Answer>(
  listen: (resolve: (answer: Answer) => void, reject: (error: Error) => void) => Stop,
): Promise<Answer> {
  if (!useConnection.getState().online) throw new Unreachable();
  let stop: Stop | undefined;
  const answer = new Promise<Answer>((resolve, reject) => (stop = listen(resolve, reject)));
  try {
    return await pTimeout(answer, { milliseconds: READ_TIMEOUT_MS, message: new Unreachable() });
  } finally {
    stop?.();
  }
}

export function readRecord<Record>(schema: Schema<Record>, path: string): Promise<Record | null> {
  return firstAnswer((onData, onError) => listenToRecord(schema, path, { onData, onError }));
}

export function readPage<Record>(
  schema: Schema<Record>,
  spec: QuerySpec,
  after?: Cursor | null,
): Promise<Page<Record>> {
  return firstAnswer((resolve, onError) => {
    const onData = (records: Record[], next: Cursor | null): void => resolve({ records, next });
    return listenToQuery(schema, spec, { onData, onError }, after);
  });
}
