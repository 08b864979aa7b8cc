import {
  doc,
  onSnapshot,
  type DocumentSnapshot,
  type FirestoreError,
  type SnapshotMetadata,
} from 'firebase/firestore';
import * as v from 'valibot';
import { toQuery, type Cursor, type QuerySpec } from './query';
import type { Schema } from './schema';
import { firebase } from './services';
import { createSignal, type Stop } from './signal';

interface Observer<Data extends unknown[]> {
  /** Not called until the server has answered: the SDK's empty cache is not an answer. */
  onData: (...data: Data) => void;
  /** The listener has ended. */
  onError?: (error: Error, denied: boolean) => void;
}

const serverAnswers = createSignal();
const revivals = createSignal();

export const onServerAnswer = serverAnswers.on;
/** Attaches again each listener that an error has ended. */
export const reviveListeners = revivals.emit;

const WITH_METADATA = { includeMetadataChanges: true };

function keepAttached(
  attach: (end: (error: FirestoreError) => void) => Stop,
  onError: Observer<[]>['onError'],
): Stop {
  let stop: Stop;
  function start(): void {
    stop = attach((error) => {
      stop = revivals.on(() => {
        stop();
        start();
      });
      onError?.(error, error.code === 'permission-denied');
    });
  }
  start();
  return () => stop();
}

function isFromServer({ fromCache, hasPendingWrites }: SnapshotMetadata): boolean {
  if (!fromCache && !hasPendingWrites) serverAnswers.emit();
  return !fromCache;
}

/** One record in a format that this build can't read must not hide the others. */
function parse<Record>(schema: Schema<Record>, snapshot: DocumentSnapshot): Record | null {
  if (!snapshot.exists()) return null;
  const parsed = v.safeParse(schema, snapshot.data({ serverTimestamps: 'estimate' }));
  if (!parsed.success) console.warn(`Skipped an unreadable record at ${snapshot.ref.path}`);
  return parsed.success ? parsed.output : null;
}

/** Only changed documents are parsed, so the others keep their identity and are not redrawn. */
export function listenToQuery<Record>(
  schema: Schema<Record>,
  spec: QuerySpec,
  { onData, onError }: Observer<[records: Record[], next: Cursor | null]>,
  after?: Cursor | null,
): Stop {
  return keepAttached((end) => {
    const rows: { snapshot: Cursor; record: Record | null }[] = [];
    let answered = false;

    return onSnapshot(toQuery(spec, after), WITH_METADATA, {
      error: end,
      next(result) {
        const changes = result.docChanges();
        for (const { oldIndex, newIndex, doc: snapshot } of changes) {
          if (oldIndex >= 0) rows.splice(oldIndex, 1);
          if (newIndex < 0) continue;
          rows.splice(newIndex, 0, { snapshot, record: parse(schema, snapshot) });
        }

        const fromServer = isFromServer(result.metadata);
        if (answered ? changes.length === 0 : !fromServer) return;
        answered = true;
        const last = rows.length === spec.limit ? rows.at(-1) : undefined;
        const records = rows.map(({ record }) => record).filter((record) => record !== null);
        onData(records, last?.snapshot ?? null);
      },
    });
  }, onError);
}

export function listenToRecord<Record>(
  schema: Schema<Record>,
  path: string,
  { onData, onError }: Observer<[record: Record | null]>,
): Stop {
  return keepAttached((end) => {
    let delivered: string | undefined;

    return onSnapshot(doc(firebase().db, path), WITH_METADATA, {
      error: end,
      next(snapshot) {
        if (!isFromServer(snapshot.metadata) && delivered === undefined) return;
        const record = parse(schema, snapshot);
        const content = JSON.stringify(record);
        if (content === delivered) return;
        delivered = content;
        onData(record);
      },
    });
  }, onError);
}
