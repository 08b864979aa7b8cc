import {
  collection,
  endAt,
  limit,
  orderBy,
  query,
  startAfter,
  startAt,
  where,
  type OrderByDirection,
  type Query,
  type QueryDocumentSnapshot,
  type WhereFilterOp,
} from 'firebase/firestore';
import { firebase } from './services';

export type Filter = readonly [field: string, operator: WhereFilterOp, value: unknown];

/** A query as plain data, so that features describe one without importing Firebase. */
export interface QuerySpec {
  path: string;
  where?: readonly Filter[];
  orderBy?: readonly (readonly [field: string, direction: OrderByDirection])[];
  startAt?: readonly unknown[];
  startAfter?: readonly unknown[];
  endAt?: readonly unknown[];
  limit?: number;
}

/** The exact place where a page ended. A `Date` would lose the stored microseconds. */
export type Cursor = QueryDocumentSnapshot;

export function toQuery(spec: QuerySpec, after?: Cursor | null): Query {
  const constraints = [
    ...(spec.where ?? []).map((filter) => where(...filter)),
    ...(spec.orderBy ?? []).map((order) => orderBy(...order)),
    spec.startAt && startAt(...spec.startAt),
    spec.startAfter && startAfter(...spec.startAfter),
    spec.endAt && endAt(...spec.endAt),
    after ? startAfter(after) : undefined,
    spec.limit === undefined ? undefined : limit(spec.limit),
  ];
  return query(
    collection(firebase().db, spec.path),
    ...constraints.filter((constraint) => constraint !== undefined),
  );
}
