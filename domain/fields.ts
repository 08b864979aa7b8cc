import * as v from 'valibot';

export const Id = v.pipe(v.string(), v.uuid());

export const Count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const StoredTimestamp = v.custom<{ toDate: () => Date }>(
  (value) => typeof value === 'object' && typeof Reflect.get(value ?? {}, 'toDate') === 'function',
);

/** A moment as Firestore holds it, as JSON carries it, or as code passes it. */
export const Instant = v.pipe(
  v.union([
    v.pipe(
      StoredTimestamp,
      v.transform((stored) => stored.toDate()),
    ),
    v.date(),
    v.pipe(v.string(), v.toDate()),
  ]),
  v.date(),
);

export const CHANNELS = ['wechat', 'app', 'qq', 'web'] as const;
export const Channel = v.picklist(CHANNELS);
export type Channel = v.InferOutput<typeof Channel>;

/** A field that may be left out of a stored record, and then reads as null. */
export function orNull<Schema extends v.GenericSchema>(
  schema: Schema,
): v.NullishSchema<Schema, null> {
  return v.nullish(schema, null);
}
