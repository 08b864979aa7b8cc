import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Precondition,
  Query,
  SetOptions,
  Transaction,
} from 'firebase-admin/firestore';
import * as v from 'valibot';
import { Refusal } from '../../../domain/refusals';
import { db } from './firebase';

/** What a batch and a transaction have in common. */
export interface Writer {
  create(ref: DocumentReference, data: DocumentData): unknown;
  set(ref: DocumentReference, data: DocumentData, options: SetOptions): unknown;
  update(ref: DocumentReference, data: DocumentData, precondition?: Precondition): unknown;
}

/** A record as it was read. A write made with `unchanged` fails if anyone has changed it since. */
export interface Stored<Data> {
  data: Data;
  ref: DocumentReference;
  unchanged: Precondition;
}

type Schema<Data> = v.GenericSchema<unknown, Data>;

export function toStored<Data>(
  schema: Schema<Data>,
  snapshot: DocumentSnapshot | undefined,
): Stored<Data> | null {
  if (!snapshot?.exists) return null;
  return {
    data: v.parse(schema, snapshot.data()),
    ref: snapshot.ref,
    unchanged: { lastUpdateTime: snapshot.updateTime },
  };
}

export async function findRecord<Data>(
  schema: Schema<Data>,
  path: string,
  transaction?: Transaction,
): Promise<Stored<Data> | null> {
  const ref = db.doc(path);
  return toStored(schema, await (transaction ? transaction.get(ref) : ref.get()));
}

export async function requireRecord<Data>(
  schema: Schema<Data>,
  path: string,
  transaction?: Transaction,
): Promise<Stored<Data>> {
  const stored = await findRecord(schema, path, transaction);
  if (!stored) throw new Refusal('notFound');
  return stored;
}

export async function queryRecords<Data>(
  schema: Schema<Data>,
  query: Query,
  transaction?: Transaction,
): Promise<Stored<Data>[]> {
  const found = await (transaction ? transaction.get(query) : query.get());
  return found.docs.flatMap((snapshot) => toStored(schema, snapshot) ?? []);
}
